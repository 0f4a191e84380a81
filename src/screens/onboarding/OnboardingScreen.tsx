import { useNavigation } from '@react-navigation/native';
import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArtistGrid } from '../../components/catalog/ArtistGrid';
import { Button } from '../../components/ui/Button';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Text } from '../../components/ui/Text';
import { Wordmark } from '../../components/ui/Wordmark';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useArtistFollows } from '../../hooks/account/useArtistFollow';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import { completeOnboarding } from '../../stores/guestStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';

export function OnboardingScreen() {
  const styles = useStyles();
  const { background } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isGuest = useCurrentUserId() === null;
  const { artistIds, toggleArtist } = useArtistFollows();
  const hasSelection = artistIds.length > 0;
  const showsCount = !useIsTextEnlarged() && hasSelection;
  const continueLabel = isGuest ? 'Continue as guest' : 'Continue';

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <OfflineBanner message="Offline – reconnect to load your feed" />
      <View style={styles.introduction}>
        <View style={styles.brandRow}>
          <Wordmark />
          {isGuest && (
            <Button label="Sign in" variant="plain" onPress={() => navigation.navigate('SignIn')} />
          )}
        </View>
        <Text role="heading" variant="display">
          Who do you stan?
        </Text>
        <Text color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Pick at least one. Your feed follows them.
        </Text>
      </View>
      <ArtistGrid selectedIds={artistIds} onPressArtist={toggleArtist} />
      <LinearGradient
        colors={[colord(background).alpha(0).toHex(), background]}
        style={styles.fade}
      />
      <Button
        size="large"
        label={showsCount ? `${continueLabel} · ${artistIds.length} picked` : continueLabel}
        disabled={!hasSelection}
        onPress={completeOnboarding}
        style={styles.continueButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  introduction: { gap: 2, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  brandRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  fade: { height: spacing.xxxl, marginTop: -spacing.xxxl, pointerEvents: 'none' },
  continueButton: { marginHorizontal: spacing.xl, marginBottom: spacing.sm },
}));
