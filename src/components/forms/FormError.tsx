import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A failure that belongs to no single field. */
export function FormError({ message }: { message: string }) {
  const styles = useStyles();

  // VoiceOver has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="alert" style={styles.banner}>
      <Icon icon={CircleAlert} color="danger" />
      <Text variant="label" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
}));
