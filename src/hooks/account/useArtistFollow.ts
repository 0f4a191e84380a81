import { useMutation } from '@tanstack/react-query';
import { type ArtistSummary, followArtist, unfollowArtist } from '../../services/api/generated';
import { matchEntity, updateCachedEntity } from '../../services/api/queryCache';
import { toggleGuestArtist } from '../../stores/guestStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { useIsOnline } from '../useIsOnline';
import { updateCachedCurrentUser } from './currentUserCache';
import { useFollowedArtistIds } from './useFollowedArtistIds';

interface ArtistFollowChange {
  artistId: string;
  isFollowing: boolean;
}

function saveArtistFollow({ artistId, isFollowing }: ArtistFollowChange) {
  return isFollowing
    ? followArtist({ body: { artistId } })
    : unfollowArtist({ query: { artistId } });
}

function cacheArtistFollow({ artistId, isFollowing }: ArtistFollowChange) {
  updateCachedCurrentUser(user => {
    const otherIds = user.followedArtistIds.filter(id => id !== artistId);
    return { followedArtistIds: isFollowing ? [...otherIds, artistId] : otherIds };
  });
  updateCachedEntity(matchEntity<ArtistSummary>(artistId, 'followerCount'), artist => ({
    ...artist,
    followerCount: Math.max(artist.followerCount + (isFollowing ? 1 : -1), 0),
  }));
}

/** A guest's follows are stored on the phone. An account's are optimistic, and need a network. */
export function useArtistFollows() {
  const isGuest = useCurrentUserId() === null;
  const isOnline = useIsOnline();
  const artistIds = useFollowedArtistIds();
  const { mutate } = useMutation({
    mutationFn: saveArtistFollow,
    // Requests run in the order of the taps.
    scope: { id: 'artistFollows' },
    onMutate: cacheArtistFollow,
    onError: (_error, change) => cacheArtistFollow({ ...change, isFollowing: !change.isFollowing }),
  });
  const disabled = !isGuest && (!isOnline || artistIds === undefined);

  function toggleArtist(artistId: string) {
    if (isGuest) toggleGuestArtist(artistId);
    else if (!disabled) mutate({ artistId, isFollowing: !artistIds?.includes(artistId) });
  }

  return { artistIds: artistIds ?? [], disabled, toggleArtist };
}

/** The state of one artist's follow control, for guests too. */
export function useArtistFollow(artistId: string) {
  const { artistIds, disabled, toggleArtist } = useArtistFollows();
  return {
    isFollowing: artistIds.includes(artistId),
    disabled,
    toggleFollow: () => toggleArtist(artistId),
  };
}
