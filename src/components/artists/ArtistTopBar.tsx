import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../context/AdaptersContext';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ArtistSummary } from '../../services/api/generated';
import { buildAppLink } from '../../services/links';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { BackButton } from '../ui/BackButton';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export const TOP_BAR_HEIGHT = 52;

interface ArtistTopBarProps {
  artist: ArtistSummary;
  /** False while the buttons float over the hero's picture. */
  isOpaque: boolean;
}

export function ArtistTopBar({ artist, isOpaque }: ArtistTopBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { sharing } = useAdapters();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: 150 }),
  }));
  const variant = isOpaque ? 'plain' : 'overlay';

  return (
    <View style={[styles.bar, { height: insets.top + TOP_BAR_HEIGHT, paddingTop: insets.top }]}>
      {isFocused && !isOpaque && <StatusBar style="light" />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <BackButton variant={variant} />
      <Animated.View aria-hidden={!isOpaque} style={[styles.identity, fadeStyle]}>
        <ArtistAvatar artist={artist} size={30} />
        <Text
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {artist.name}
        </Text>
      </Animated.View>
      <IconButton
        variant={variant}
        icon={Share2}
        iconSize={20}
        label={`Share ${artist.name}`}
        onPress={() =>
          sharing.shareLink({ title: artist.name, url: buildAppLink(`artists/${artist.id}`) })
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  background: { backgroundColor: colors.background },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
