import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { type ColorName, MAX_FONT_SCALE, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  outline: 'text',
  danger: 'onPrimary',
  plain: 'link',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'small' | 'medium' | 'large';
  icon?: LucideIcon;
  isLoading?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={size === 'small' ? spacing.xs : 0}
      {...props}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={size === 'small' ? 16 : 18} color={color} />}
      <Text
        variant={size === 'small' ? 'labelStrong' : 'bodyStrong'}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
  small: { minHeight: 36, paddingHorizontal: spacing.lg },
  medium: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.xl },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  danger: { backgroundColor: colors.danger },
  plain: { paddingHorizontal: spacing.xs },
}));
