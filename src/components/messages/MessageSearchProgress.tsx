import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { Text } from '../ui/Text';

/** Overlays the top of the list while earlier pages load for a jump to a quoted message. */
export function MessageSearchProgress() {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="status" aria-live="polite" style={styles.pill}>
      <ActivityIndicator aria-hidden color={colors.textMuted} />
      <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        Finding that message…
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
}));
