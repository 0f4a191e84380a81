import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner({ message = 'Offline – showing saved items' }: { message?: string }) {
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={15} />
      <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  message: { flexShrink: 1 },
}));
