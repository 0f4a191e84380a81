import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, mediaColors, radii, spacing } from '../../theme';
import { Text } from './Text';

/** A label such as "GIF" in the bottom corner of its parent. */
export function MediaBadge({ label }: { label: string }) {
  return (
    <View style={styles.badge}>
      <Text variant="smallStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A play symbol in the centre of its parent. */
export function PlayBadge({ size = 52 }: { size?: number }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      <View style={[styles.centered, styles.playCircle, { width: size, height: size }]}>
        <Play size={size * 0.42} color={mediaColors.text} fill={mediaColors.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: mediaColors.strongScrim,
  },
  label: { color: mediaColors.text },
  centered: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  playCircle: { borderRadius: radii.pill, backgroundColor: mediaColors.scrim },
});
