import { createPersistedStore } from './storedState';

interface MessageDraft {
  userId: string;
  conversationId: string;
  text: string;
}

const useDraftStore = createPersistedStore<{ drafts: MessageDraft[] }>('messageDrafts', {
  drafts: [],
});

function findDraft(drafts: MessageDraft[], userId: string, conversationId: string) {
  return drafts.find(draft => draft.userId === userId && draft.conversationId === conversationId);
}

function setMessageDraft(userId: string, conversationId: string, text: string): void {
  useDraftStore.setState(({ drafts }) => {
    const previousDraft = findDraft(drafts, userId, conversationId);
    const otherDrafts = drafts.filter(draft => draft !== previousDraft);
    return { drafts: text ? [...otherDrafts, { userId, conversationId, text }] : otherDrafts };
  });
}

/** The composer's text, which is kept when the user leaves the conversation or the app. */
export function useMessageDraft(
  userId: string,
  conversationId: string,
): [string, (text: string) => void] {
  const draft = useDraftStore(({ drafts }) => findDraft(drafts, userId, conversationId));
  return [draft?.text ?? '', text => setMessageDraft(userId, conversationId, text)];
}

export function prependToMessageDraft(userId: string, conversationId: string, text: string): void {
  const draft = findDraft(useDraftStore.getState().drafts, userId, conversationId);
  setMessageDraft(userId, conversationId, draft ? `${text}\n${draft.text}` : text);
}

export function clearMessageDrafts(userId: string): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter(draft => draft.userId !== userId),
  }));
}
