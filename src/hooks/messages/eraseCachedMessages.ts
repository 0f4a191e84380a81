import type {
  ConversationDetail,
  ConversationOutput,
  MessageExcerpt,
  MessageOutput,
} from '../../services/api/generated';
import { matchOperation } from '../../services/api/queryCache';
import { queryClient } from '../../services/api/queryClient';
import { type ChatMessage, removeOutboxEntries, updateOutbox } from '../../stores/outboxStore';
import { updateSavedChats } from '../../stores/savedChatStore';
import {
  applyLiveUpdate,
  getConversationKey,
  getHistoryKey,
  type Pages,
  reloadInbox,
} from './chatCache';

type MessageMatcher = (message: Pick<MessageExcerpt, 'id' | 'sender'>) => boolean;

// In a busy open chat, a removal can arrive before the batch that holds its message.
const removedMessageIds = new Set<string>();
const isRemoved: MessageMatcher = message => removedMessageIds.has(message.id);

function mapPages<Item>(update: (items: Item[]) => Item[]) {
  return (data: Pages<Item>): Pages<Item> => ({
    ...data,
    pages: data.pages.map(page => ({ ...page, items: update(page.items) })),
  });
}

function clearQuote<T extends ChatMessage>(message: T, isErased: MessageMatcher): T {
  return message.replyTo && isErased(message.replyTo) ? { ...message, replyTo: null } : message;
}

function omitMessages(messages: MessageOutput[], isErased: MessageMatcher): MessageOutput[] {
  return messages
    .filter(message => !isErased(message))
    .map(message => clearQuote(message, isErased));
}

export function omitRemovedMessages(messages: MessageOutput[]): MessageOutput[] {
  return omitMessages(messages, isRemoved);
}

/** Erases the matching messages, with their previews and quotes, from memory and storage. */
function eraseMessages(isErased: MessageMatcher) {
  const clearPreview = <T extends ConversationOutput>(conversation: T): T =>
    conversation.lastMessage && isErased(conversation.lastMessage)
      ? { ...conversation, lastMessage: null }
      : conversation;
  const clearHistory = (messages: MessageOutput[]) => omitMessages(messages, isErased);
  const clearInbox = (conversations: ConversationOutput[]) => conversations.map(clearPreview);

  applyLiveUpdate(matchOperation('listMessages'), mapPages(clearHistory));
  applyLiveUpdate(matchOperation('listConversations'), mapPages(clearInbox));
  applyLiveUpdate<ConversationDetail>(matchOperation('getConversation'), clearPreview);
  updateOutbox(entries => entries.map(entry => clearQuote(entry, isErased)));
  updateSavedChats(({ inbox, chats }) => ({
    inbox: inbox && clearInbox(inbox),
    chats: chats.map(chat => ({
      ...chat,
      conversation: chat.conversation && clearPreview(chat.conversation),
      messages: clearHistory(chat.messages),
    })),
  }));
}

export function eraseCachedMessage(messageId: string): void {
  removedMessageIds.add(messageId);
  eraseMessages(isRemoved);
}

function eraseSharedPosts(authorId: string): void {
  const clearPosts = (messages: MessageOutput[]) =>
    messages.map(message =>
      message.sharedTarget?.authorId === authorId ? { ...message, sharedTarget: null } : message,
    );
  applyLiveUpdate(matchOperation('listMessages'), mapPages(clearPosts));
  updateSavedChats(({ chats }) => ({
    chats: chats.map(chat => ({ ...chat, messages: clearPosts(chat.messages) })),
  }));
}

/** Erases a blocked user's messages and shared posts, and removes their DM from the inbox. */
export function eraseBlockedUserMessages(senderId: string): void {
  eraseMessages(message => message.sender.id === senderId);
  eraseSharedPosts(senderId);
  const removeDm = (conversations: ConversationOutput[]) =>
    conversations.filter(conversation => conversation.peer?.id !== senderId);
  applyLiveUpdate(matchOperation('listConversations'), mapPages(removeDm));
  updateSavedChats(({ inbox }) => ({ inbox: inbox && removeDm(inbox) }));
}

export function eraseCachedHistory(conversationId: string): void {
  updateSavedChats(({ inbox, chats }) => ({
    inbox: inbox?.filter(conversation => conversation.id !== conversationId),
    chats: chats.filter(chat => chat.conversationId !== conversationId),
  }));
  removeOutboxEntries(entry => entry.conversationId === conversationId);
  queryClient.removeQueries({ queryKey: getHistoryKey(conversationId) });
}

/** Erases a conversation that the user has left, deleted or been removed from. */
export function eraseCachedConversation(conversationId: string): void {
  eraseCachedHistory(conversationId);
  const queryKey = getConversationKey(conversationId);
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  // An open screen learns from the 404 that the conversation is gone.
  void queryClient.invalidateQueries({ queryKey });
  reloadInbox();
}
