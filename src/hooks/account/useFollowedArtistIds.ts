import { useGuestStore } from '../../stores/guestStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { useCurrentUser } from './useCurrentUser';

/** Returns undefined while a signed-in account is loading. */
export function useFollowedArtistIds(): string[] | undefined {
  const isGuest = useCurrentUserId() === null;
  const guestArtistIds = useGuestStore(state => state.artistIds);
  const user = useCurrentUser();
  return isGuest ? guestArtistIds : user?.followedArtistIds;
}
