import { useGuestStore } from '../../stores/guestStore';

/** Returns undefined while a signed-in account is loading. */
export function useFollowedArtistIds(): string[] | undefined {
  return useGuestStore(state => state.artistIds);
}
