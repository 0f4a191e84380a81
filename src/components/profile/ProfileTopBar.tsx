import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../context/AdaptersContext';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ProfileOutput } from '../../services/api/generated';
import { buildAppLink } from '../../services/links';
import { showErrorToast } from '../../services/toasts';
import { useCurrentUserId } from '../../stores/sessionStore';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { BackButton } from '../ui/BackButton';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ProfileMenuButton } from './ProfileMenuButton';

interface ProfileTopBarProps {
  profile: ProfileOutput;
  isOverBanner: boolean;
}

/** Floats over the banner, and becomes a solid header once the banner has scrolled away. */
export function ProfileTopBar({ profile, isOverBanner }: ProfileTopBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { sharing } = useAdapters();
  const isOwnProfile = useCurrentUserId() === profile.id;
  const variant = isOverBanner ? 'overlay' : 'plain';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOverBanner ? 0 : 1, { duration: 150 }),
  }));

  function shareProfile() {
    const link = { title: `@${profile.handle}`, url: buildAppLink(`users/${profile.id}`) };
    sharing.shareLink(link).catch(() => showErrorToast('Couldn’t share this profile'));
  }

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      {isFocused && isOverBanner && <StatusBar style="light" />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <BackButton variant={variant} />
      <View style={styles.title}>
        {!isOverBanner && (
          <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            @{profile.handle}
          </Text>
        )}
      </View>
      <IconButton icon={Share2} label="Share profile" variant={variant} onPress={shareProfile} />
      {!isOwnProfile && <ProfileMenuButton profile={profile} variant={variant} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
}));
