import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected = false, style, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textMuted';

  return (
    <Pressable hitSlop={5} {...props} style={[styles.chip, isSelected && styles.selected, style]}>
      {icon && <Icon icon={icon} size={15} color={color} />}
      <Text variant={isSelected ? 'labelStrong' : 'label'} color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
