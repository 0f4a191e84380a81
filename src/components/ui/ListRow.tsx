import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import { brandColors, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  description?: string;
  /** Omitted with enlarged text, so that the label has its width. */
  icon?: LucideIcon;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  /** The end of the row; a chevron by default when the row has onPress. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  description,
  icon: Glyph,
  leading,
  onPress,
  accessory = onPress && <Icon icon={ChevronRight} size={18} color="textMuted" />,
  isDestructive = false,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const isTextEnlarged = useIsTextEnlarged();
  const content = (
    <View style={styles.row}>
      {leading}
      {Glyph && !isTextEnlarged && (
        <LinearGradient
          colors={
            isDestructive ? [brandColors.badge, brandColors.badge] : brandColors.iconTileGradient
          }
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.iconTile}
        >
          <Glyph size={18} color={brandColors.onBadge} />
        </LinearGradient>
      )}
      <View style={styles.text}>
        <Text variant="label" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {accessory}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable onPress={onPress} pressedStyle={styles.pressed} {...props}>
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.primaryTint },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  iconTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  text: { flex: 1 },
  label: { fontSize: 15, lineHeight: 21 },
}));
