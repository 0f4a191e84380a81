import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArtistGrid } from '../../components/catalog/ArtistGrid';
import { FollowedArtistChips } from '../../components/profile/FollowedArtistChips';
import { RetryCard } from '../../components/ui/RetryCard';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useArtistFollows } from '../../hooks/account/useArtistFollow';
import { useCurrentUserQuery } from '../../hooks/account/useCurrentUser';
import { getLoadStatus } from '../../hooks/loadStatus';
import { useCurrentUserId } from '../../stores/sessionStore';

export function FollowedArtistsScreen() {
  const insets = useSafeAreaInsets();
  const isGuest = useCurrentUserId() === null;
  const userQuery = useCurrentUserQuery();
  const { artistIds, toggleArtist } = useArtistFollows();

  return (
    <Screen
      title="Your artists"
      offlineMessage={isGuest ? undefined : 'Offline – reconnect to make changes'}
    >
      {!isGuest && getLoadStatus(userQuery) === 'failed' ? (
        <ScreenScrollView>
          <RetryCard title="Couldn’t load your artists" onRetry={userQuery.refetch} />
        </ScreenScrollView>
      ) : (
        <>
          <FollowedArtistChips />
          <ArtistGrid
            selectedIds={artistIds}
            onPressArtist={toggleArtist}
            bottomPadding={insets.bottom}
          />
        </>
      )}
    </Screen>
  );
}
