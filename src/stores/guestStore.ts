import type { FeedFilter } from '../types/feed';
import { createPersistedStore } from './storedState';

interface GuestState {
  hasCompletedOnboarding: boolean;
  artistIds: string[];
  feedFilter: FeedFilter;
}

export const useGuestStore = createPersistedStore<GuestState>('guest', {
  hasCompletedOnboarding: false,
  artistIds: [],
  feedFilter: 'all',
});
