import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { type ColorName, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface StatusTagProps {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
}

/** A small label that cannot be pressed, such as "Draft" or "Editor". */
export function StatusTag({ label, color = 'textMuted', icon }: StatusTagProps) {
  const styles = useStyles();

  return (
    <View style={styles.tag}>
      {icon && <Icon icon={icon} size={12} color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flexShrink: 1 },
}));
