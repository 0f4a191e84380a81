import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { type ColorName, mediaColors, radii, TOUCH_TARGET_SIZE } from '../../theme';
import { CountBadge } from './CountBadge';
import { Pressable, type PressableProps } from './Pressable';

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  /** 'overlay' is for use on top of media. */
  variant?: 'plain' | 'outline' | 'primary' | 'overlay';
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
  unreadCount?: number;
}

export function IconButton({
  icon: Glyph,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  iconSize = 22,
  isFilled = false,
  unreadCount = 0,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const stroke = variant === 'overlay' ? mediaColors.text : colors[color];

  return (
    <Pressable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      pressedStyle={variant === 'plain' ? styles.pressed : undefined}
      {...props}
      style={[styles.plain, styles[variant], style]}
    >
      <Glyph size={iconSize} color={stroke} fill={isFilled ? stroke : 'none'} />
      <CountBadge count={unreadCount} style={styles.badge} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plain: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary, borderRadius: radii.pill },
  overlay: { backgroundColor: mediaColors.scrim },
  pressed: { backgroundColor: colors.primaryTint },
  badge: { position: 'absolute', top: 2, left: 22, borderWidth: 2, borderColor: colors.background },
}));
