import type { LocalMediaFile } from '../services/adapters/mediaFiles';
import { subscribeToSignOut } from './sessionStore';
import { createPersistedStore } from './storedState';

export interface PostDraft {
  files: LocalMediaFile[];
  caption: string;
  artistIds: string[];
  hashtagText: string;
}

export const EMPTY_DRAFT: PostDraft = { files: [], caption: '', artistIds: [], hashtagText: '' };

export const usePostDraftStore = createPersistedStore<{
  draftByUserId: Partial<Record<string, PostDraft>>;
}>('postDrafts', { draftByUserId: {} });

export function isDraftEmpty(draft: PostDraft): boolean {
  return Object.values(draft).every(value => value.length === 0);
}

export function getPostDraft(userId: string): PostDraft {
  return usePostDraftStore.getState().draftByUserId[userId] ?? EMPTY_DRAFT;
}

export function savePostDraft(userId: string, draft: PostDraft): void {
  usePostDraftStore.setState(({ draftByUserId }) => ({
    draftByUserId: { ...draftByUserId, [userId]: isDraftEmpty(draft) ? undefined : draft },
  }));
}

subscribeToSignOut(userId => savePostDraft(userId, EMPTY_DRAFT));
