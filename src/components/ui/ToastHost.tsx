import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

// A toast appears below the header, so that the header's buttons stay usable.
const HEADER_CLEARANCE = 56;

function ToastCard({ message, isError }: { message?: string; isError: boolean }) {
  const styles = useStyles();

  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.toast}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'success'} />
      <Text style={styles.message}>{message}</Text>
    </View>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  success: ({ text1 }) => <ToastCard message={text1} isError={false} />,
  error: ({ text1 }) => <ToastCard message={text1} isError />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      topOffset={insets.top + HEADER_CLEARANCE}
      visibilityTime={3000}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
}));
