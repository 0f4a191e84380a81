import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArtistGrid } from '../../components/catalog/ArtistGrid';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { Wordmark } from '../../components/ui/Wordmark';
import { createThemedStyles } from '../../context/ThemeContext';
import { useGuestStore } from '../../stores/guestStore';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { toggleValue } from '../../utils/arrays';

function toggleArtist(artistId: string) {
  useGuestStore.setState(state => ({ artistIds: toggleValue(state.artistIds, artistId) }));
}

export function OnboardingScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const artistIds = useGuestStore(state => state.artistIds);
  const hasPicks = artistIds.length > 0;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.introduction}>
        <View style={styles.brandRow}>
          <Wordmark />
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
        label={hasPicks ? `Continue as guest · ${artistIds.length} picked` : 'Continue as guest'}
        disabled={!hasPicks}
        onPress={() => useGuestStore.setState({ hasCompletedOnboarding: true })}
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
