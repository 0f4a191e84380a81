import type { CommentOutput } from '../services/api/generated';
import { subscribeToSignOut } from './sessionStore';
import { createPersistedStore } from './storedState';

interface StoredDraft {
  text: string;
  /** The comment that the draft replies to. */
  parent: CommentOutput | null;
}

const EMPTY_DRAFT: StoredDraft = { text: '', parent: null };

const useDraftStore = createPersistedStore<{ draftByTargetId: Record<string, StoredDraft> }>(
  'commentDrafts',
  { draftByTargetId: {} },
);

/** A target's unsent comment, which is kept when its screen closes or the session expires. */
export function useStoredCommentDraft(targetId: string): StoredDraft {
  return useDraftStore(state => state.draftByTargetId[targetId] ?? EMPTY_DRAFT);
}

export function getCommentDraft(targetId: string): StoredDraft {
  return useDraftStore.getState().draftByTargetId[targetId] ?? EMPTY_DRAFT;
}

export function saveCommentDraft(targetId: string, draft: StoredDraft): void {
  const draftByTargetId = { ...useDraftStore.getState().draftByTargetId, [targetId]: draft };
  if (draft.text === '' && draft.parent === null) delete draftByTargetId[targetId];
  useDraftStore.setState({ draftByTargetId });
}

subscribeToSignOut(() => useDraftStore.setState({ draftByTargetId: {} }));
