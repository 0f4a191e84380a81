import type { FeedFilter } from '../types/feed';
import { toggleValue } from '../utils/arrays';
import { createPersistedStore } from './storedState';

interface GuestState {
  hasCompletedOnboarding: boolean;
  artistIds: string[];
  /** The picks that a sign-in has added to an account. No later sign-in adds them again. */
  mergedArtistIds: string[];
  feedFilter: FeedFilter;
}

export const useGuestStore = createPersistedStore<GuestState>('guest', {
  hasCompletedOnboarding: false,
  artistIds: [],
  mergedArtistIds: [],
  feedFilter: 'all',
});

export function toggleGuestArtist(artistId: string): void {
  useGuestStore.setState(state => ({
    artistIds: toggleValue(state.artistIds, artistId),
    mergedArtistIds: state.mergedArtistIds.filter(id => id !== artistId),
  }));
}

export function getUnmergedArtistIds(): string[] {
  const { artistIds, mergedArtistIds } = useGuestStore.getState();
  return artistIds.filter(id => !mergedArtistIds.includes(id));
}

export function markArtistsAsMerged(): void {
  useGuestStore.setState(state => ({ mergedArtistIds: state.artistIds }));
}

export function completeOnboarding(): void {
  useGuestStore.setState({ hasCompletedOnboarding: true });
}
