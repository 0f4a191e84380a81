import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArtistGrid } from '../../components/catalog/ArtistGrid';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { Wordmark } from '../../components/ui/Wordmark';
import { createThemedStyles } from '../../context/ThemeContext';
import { useArtistFollows } from '../../hooks/account/useArtistFollow';
import { completeOnboarding } from '../../stores/guestStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';

export function OnboardingScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isGuest = useCurrentUserId() === null;
  const { artistIds, toggleArtist } = useArtistFollows();
  const hasPicks = artistIds.length > 0;
  const continueLabel = isGuest ? 'Continue as guest' : 'Continue';

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.introduction}>
        <View style={styles.brandRow}>
          <Wordmark />
          {isGuest && (
            <Button label="Sign in" variant="plain" onPress={() => navigation.navigate('SignIn')} />
          )}
        </View>
        <Text role="heading" variant="display" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Who do you stan?
        </Text>
        <Text color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Pick at least one. Your feed follows them.
        </Text>
      </View>
      <ArtistGrid selectedIds={artistIds} onPressArtist={toggleArtist} />
      <Button
        size="large"
        label={hasPicks ? `${continueLabel} · ${artistIds.length} picked` : continueLabel}
        disabled={!hasPicks}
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
  continueButton: { marginHorizontal: spacing.xl, marginVertical: spacing.sm },
}));
