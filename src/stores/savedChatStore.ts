import type {
  ConversationDetail,
  ConversationOutput,
  MessageOutput,
} from '../services/api/generated';
import { useSessionStore } from './sessionStore';
import { createPersistedStore } from './storedState';

const SAVED_CHAT_COUNT = 10;
const SAVED_MESSAGE_COUNT = 50;
// Android cannot read a storage row above 2 MB, and a character takes up to 3 bytes.
const SAVED_CHAT_JSON_LENGTH = 50_000;

export interface SavedChat {
  conversationId: string;
  /** Absent for an open chat. */
  conversation?: ConversationDetail;
  /** Newest first. */
  messages: MessageOutput[];
}

interface SavedChats {
  inbox?: ConversationOutput[];
  /** Most recently opened first. */
  chats: SavedChat[];
}

const EMPTY_STATE = { ownerId: null, inbox: undefined, chats: [] };

const useSavedChatStore = createPersistedStore<SavedChats & { ownerId: string | null }>(
  'savedChats',
  EMPTY_STATE,
);

function getCurrentUserId(): string | null {
  return useSessionStore.getState().session?.userId ?? null;
}

/** Returns the current account's offline copy. */
export function getSavedChats(): SavedChats {
  const state = useSavedChatStore.getState();
  return state.ownerId === getCurrentUserId() ? state : EMPTY_STATE;
}

export function findSavedChat(conversationId: string): SavedChat | undefined {
  return getSavedChats().chats.find(chat => chat.conversationId === conversationId);
}

export function updateSavedChats(update: (saved: SavedChats) => Partial<SavedChats>): void {
  const saved = getSavedChats();
  useSavedChatStore.setState({ ...saved, ...update(saved), ownerId: getCurrentUserId() });
}

function limitMessages(messages: MessageOutput[]): MessageOutput[] {
  let jsonLength = 0;
  return messages.slice(0, SAVED_MESSAGE_COUNT).filter(message => {
    jsonLength += JSON.stringify(message).length;
    return jsonLength <= SAVED_CHAT_JSON_LENGTH;
  });
}

export function saveChat(chat: SavedChat): void {
  updateSavedChats(({ chats }) => ({
    chats: [
      { ...chat, messages: limitMessages(chat.messages) },
      ...chats.filter(other => other.conversationId !== chat.conversationId),
    ].slice(0, SAVED_CHAT_COUNT),
  }));
}

/** Adds message to its conversation's offline copy, if there is one. */
export function saveMessage(message: MessageOutput): void {
  const chat = findSavedChat(message.conversationId);
  if (!chat || chat.messages.some(({ id }) => id === message.id)) return;
  const messages = [message, ...chat.messages].sort(
    (first, second) => second.sequenceNumber - first.sequenceNumber,
  );
  saveChat({ ...chat, messages });
}

export function clearSavedChats(): void {
  useSavedChatStore.setState(EMPTY_STATE);
}
