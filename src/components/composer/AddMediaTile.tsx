import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Pressable, type PressableProps } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface AddMediaTileProps extends Pick<PressableProps, 'onPress' | 'style'> {
  icon: LucideIcon;
  label: string;
  hint: string;
  isBusy: boolean;
}

export function AddMediaTile({ icon, label, hint, isBusy, onPress, style }: AddMediaTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Pressable
      aria-label={label}
      accessibilityHint={hint}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <View style={styles.iconCircle}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.link} />
        ) : (
          <Icon icon={icon} size={24} color="link" strokeWidth={1.75} />
        )}
      </View>
      <Text variant="subheading" align="center">
        {label}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {hint}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  iconCircle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
