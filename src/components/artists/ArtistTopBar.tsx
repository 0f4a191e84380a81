import { StyleSheet, View } from 'react-native';
import type { ArtistSummary } from '../../services/api/generated';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { FloatingTopBar } from '../shell/FloatingTopBar';
import { Text } from '../ui/Text';

interface ArtistTopBarProps {
  artist: ArtistSummary;
  isOpaque: boolean;
}

export function ArtistTopBar({ artist, isOpaque }: ArtistTopBarProps) {
  return (
    <FloatingTopBar
      isOpaque={isOpaque}
      share={{ label: `Share ${artist.name}`, title: artist.name, path: `artists/${artist.id}` }}
    >
      <View style={styles.identity}>
        <ArtistAvatar artist={artist} size={30} />
        <Text
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {artist.name}
        </Text>
      </View>
    </FloatingTopBar>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
