import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import X from 'lucide-react-native/icons/x';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConcertIllustration } from '../../components/account/ConcertIllustration';
import { GoogleSignInButton } from '../../components/account/GoogleSignInButton';
import { FormError } from '../../components/forms/FormError';
import { BackButton } from '../../components/ui/BackButton';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Wordmark } from '../../components/ui/Wordmark';
import { createThemedStyles } from '../../context/ThemeContext';
import { useSignIn } from '../../hooks/account/useSignIn';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/api/errors';
import { useSessionStore } from '../../stores/sessionStore';
import { COMPACT_FONT_SCALE, mediaColors, radii, spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

const WORDMARK_HEIGHT = 62;

const BENEFITS = [
  { icon: Heart, text: 'Like, comment and post' },
  { icon: MessagesSquare, text: 'Chat with fans of your artists' },
  { icon: Gift, text: 'Enter to win signed albums' },
];

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The lightsticks scale with the width, and must stay below the wordmark.
  const minimumHeroHeight = insets.top + WORDMARK_HEIGHT + useWindowDimensions().width * 0.4;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const hasSessionExpired = useSessionStore(state => state.hasExpired);
  const signIn = useSignIn(user => {
    if (!navigation.isFocused()) return;
    if (user.handle === null) navigation.replace('ChooseHandle');
    else navigation.goBack();
  });

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.hero, { minHeight: minimumHeroHeight }]}>
          <ConcertIllustration />
          <View style={[styles.brand, { marginTop: insets.top }]}>
            <Wordmark variant="display" style={styles.wordmark} />
          </View>
        </View>
        <View style={styles.panel}>
          <Text role="heading" variant="display">
            {hasSessionExpired ? 'Sign in again' : 'Sign in to join in'}
          </Text>
          <Text color="textMuted" style={styles.subtitle}>
            {hasSessionExpired
              ? 'Your session has ended. Sign in to pick up where you left off.'
              : 'Any artists you picked come with you.'}
          </Text>
          {BENEFITS.map(({ icon, text }) => (
            <View key={text} style={styles.benefit}>
              <View style={styles.benefitIcon}>
                <Icon icon={icon} size={18} color="link" />
              </View>
              <Text style={styles.benefitText}>{text}</Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        {signIn.isError && <FormError message={getErrorMessage(signIn.error)} />}
        <GoogleSignInButton
          isLoading={signIn.isPending}
          disabled={!isOnline}
          onPress={() => signIn.mutate()}
        />
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {isOnline ? 'Fans see your handle, never your name.' : 'Offline – reconnect to sign in'}
        </Text>
      </View>
      <BackButton
        icon={X}
        label="Close"
        variant="overlay"
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, backgroundColor: mediaColors.letterbox },
  brand: { alignItems: 'center', paddingTop: 10 },
  wordmark: { color: mediaColors.text },
  closeButton: { position: 'absolute', left: spacing.lg },
  panel: {
    gap: spacing.xs,
    marginTop: -radii.xl,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  subtitle: { marginBottom: spacing.sm },
  benefit: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitIcon: { padding: 9, borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  benefitText: { flex: 1 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingTop: spacing.md },
}));
