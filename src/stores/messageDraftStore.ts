import { createPersistedStore } from './storedState';

interface MessageDraft {
  userId: string;
  conversationId: string;
  text: string;
}

const useDraftStore = createPersistedStore<{ drafts: MessageDraft[] }>('messageDrafts', {
  drafts: [],
});

/** Unsent text, which is kept when the user leaves the conversation or the app. */
export function useMessageDraft(
  userId: string,
  conversationId: string,
): [string, (text: string) => void] {
  const isOwnDraft = (draft: MessageDraft) =>
    draft.userId === userId && draft.conversationId === conversationId;

  function setText(text: string) {
    useDraftStore.setState(({ drafts }) => {
      const otherDrafts = drafts.filter(draft => !isOwnDraft(draft));
      return { drafts: text ? [...otherDrafts, { userId, conversationId, text }] : otherDrafts };
    });
  }

  return [useDraftStore(({ drafts }) => drafts.find(isOwnDraft)?.text ?? ''), setText];
}

export function clearMessageDrafts(userId: string): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter(draft => draft.userId !== userId),
  }));
}
