import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Keeps a toast above the tab bar, and above the input of a chat or a comment thread. */
const BOTTOM_BAR_CLEARANCE = 84;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastCard({ type, text1: message, isVisible }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  const isError = type === 'error';

  if (!message) return null;
  return (
    <View role="alert" aria-hidden={!isVisible} style={[styles.toast, isError && styles.error]}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color="onPrimary" />
      <Text color="onPrimary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  success: params => <ToastCard {...params} />,
  error: params => <ToastCard {...params} />,
};

/** Shows the toasts of services/toasts. Touches pass through them. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The library's avoidKeyboard works only on iOS.
  const keyboardHeight = useKeyboardState(state => state.height);
  const isMotionReduced = useReducedMotion();

  return (
    <View style={styles.overlay}>
      <Toast
        config={TOAST_RENDERERS}
        position="bottom"
        bottomOffset={Math.max(keyboardHeight, insets.bottom) + BOTTOM_BAR_CLEARANCE}
        avoidKeyboard={false}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    pointerEvents: 'none',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
