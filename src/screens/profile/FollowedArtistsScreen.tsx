import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArtistAvatar } from '../../components/catalog/ArtistAvatar';
import { ArtistGrid } from '../../components/catalog/ArtistGrid';
import { Icon } from '../../components/ui/Icon';
import { Pressable } from '../../components/ui/Pressable';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useArtistFollows } from '../../hooks/account/useArtistFollow';
import { useCurrentUserQuery } from '../../hooks/account/useCurrentUser';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { useCurrentUserId } from '../../stores/sessionStore';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { getArtistTint } from '../../theme/artistColors';

function ArtistFollowPicker() {
  const insets = useSafeAreaInsets();
  const { artistIds, disabled, toggleArtist } = useArtistFollows();
  const newestArtists = useArtists([...artistIds].reverse());

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {artistIds.length === 0 && <Text color="textMuted">Tap an artist to fill your feed.</Text>}
        {newestArtists.map(artist => (
          <Pressable
            key={artist.id}
            aria-label={`Unfollow ${artist.name}`}
            disabled={disabled}
            hitSlop={spacing.xs}
            onPress={() => toggleArtist(artist.id)}
            style={[styles.chip, { backgroundColor: getArtistTint(artist) }]}
          >
            <ArtistAvatar artist={artist} size={26} />
            <Text variant="labelStrong">{artist.name}</Text>
            <Icon icon={X} size={15} />
          </Pressable>
        ))}
      </ScrollView>
      <ArtistGrid
        selectedIds={artistIds}
        onPressArtist={toggleArtist}
        bottomPadding={insets.bottom}
      />
    </>
  );
}

export function FollowedArtistsScreen() {
  const isGuest = useCurrentUserId() === null;
  const userQuery = useCurrentUserQuery();

  return (
    <Screen
      title="Your artists"
      offlineMessage={isGuest ? undefined : 'Offline – reconnect to make changes'}
    >
      {isGuest ? (
        <ArtistFollowPicker />
      ) : (
        <QueryView query={userQuery} skeleton={<RowsSkeleton />}>
          {() => <ArtistFollowPicker />}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipScroller: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.sm },
  chips: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
});
