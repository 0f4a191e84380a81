import { create } from 'zustand';
import { subscribeToSignOut } from './sessionStore';

// Every other tab is an artist's id, which cannot contain a colon.
export const FOLLOWING_TAB = ':following';
export const ALL_TAB = ':all';

export const useCommunityTabStore = create(() => ({ tab: FOLLOWING_TAB }));

export function selectCommunityTab(tab: string): void {
  useCommunityTabStore.setState({ tab });
}

subscribeToSignOut(() => selectCommunityTab(FOLLOWING_TAB));
