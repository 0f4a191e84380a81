import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /** False when media or rows reach the card's edges. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
}));
