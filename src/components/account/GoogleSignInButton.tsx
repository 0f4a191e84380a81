import { Image } from 'expo-image';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import type { ButtonProps } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
const GOOGLE_LOGO = require('../../../assets/google-logo.svg');

type GoogleSignInButtonProps = Pick<ButtonProps, 'isLoading' | 'disabled' | 'onPress'>;

/** Google's logo keeps its own colours, on a neutral background. */
export function GoogleSignInButton({ isLoading, disabled, onPress }: GoogleSignInButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Pressable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Image source={GOOGLE_LOGO} accessibilityLabel="" style={styles.logo} />
      )}
      <Text
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        Continue with Google
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  logo: { width: 20, height: 20 },
  label: { flexShrink: 1, fontSize: 16 },
}));
