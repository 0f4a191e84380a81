import { create } from 'zustand';

/** The conversation that the user is looking at. Its messages need no notification. */
export const useVisibleChatStore = create<{ conversationId: string | null }>(() => ({
  conversationId: null,
}));

export function isChatVisible(conversationId: string): boolean {
  return useVisibleChatStore.getState().conversationId === conversationId;
}
