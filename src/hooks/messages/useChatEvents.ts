import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import type { MessageOutput } from '../../services/api/generated';
import { getConversationOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import {
  zConversationEvent,
  zMessageOutput,
  zMessageReadEvent,
  zMessageRemovedEvent,
} from '../../services/api/generated/zod.gen';
import { queryClient } from '../../services/api/queryClient';
import { clearMessageDrafts } from '../../stores/messageDraftStore';
import { removeOutboxEntries } from '../../stores/outboxStore';
import { clearSavedChats } from '../../stores/savedChatStore';
import { subscribeToSignOut, useCurrentUserId } from '../../stores/sessionStore';
import { isChatVisible } from '../../stores/visibleChatStore';
import { useDisplayNotification } from '../notifications/useDisplayNotification';
import { useSocketEvent, useSocketResync } from '../useSocketEvent';
import {
  applyReadEvent,
  getCachedConversation,
  getCachedMessages,
  reloadConversation,
  reloadInbox,
} from './chatCache';
import { eraseCachedConversation, eraseCachedMessage } from './eraseCachedMessages';
import { buildExcerpt, getConversationTitle, getPreviewText } from './labels';
import { receiveMessages } from './receiveMessages';

const INBOX_RELOAD_INTERVAL_MS = 500;

const messageBatchSchema = zMessageOutput.array();

function clearAccountChats(userId: string): void {
  removeOutboxEntries(entry => entry.senderId === userId);
  clearMessageDrafts(userId);
  clearSavedChats();
}

function useMessageNotification(): (message: MessageOutput) => void {
  const userId = useCurrentUserId();
  const displayNotification = useDisplayNotification();

  return async message => {
    const { conversationId } = message;
    if (message.senderId === userId || isChatVisible(conversationId)) return;
    const conversation = await queryClient
      .fetchQuery(getConversationOptions({ path: { id: conversationId } }))
      .catch(() => null);
    if (!conversation || conversation.isRequest) return;
    displayNotification('message', {
      id: conversationId,
      title: getConversationTitle(conversation),
      body: getPreviewText({ ...conversation, lastMessage: buildExcerpt(message) }, userId),
      path: `/messages/${conversationId}`,
    });
  };
}

/** Applies the server's chat events to the cache, whichever screen is open. */
export function useChatEvents(): void {
  const userId = useCurrentUserId();
  const notifyOfMessage = useMessageNotification();
  const reloadInboxThrottled = useThrottledCallback(reloadInbox, INBOX_RELOAD_INTERVAL_MS);

  useSocketEvent('message:new', zMessageOutput, message => {
    receiveMessages([message]);
    if (message.conversationKind === 'artistOpen') return;
    const conversation = getCachedConversation(message.conversationId);
    // A reply or a follow accepts a request.
    if (conversation?.isRequest || conversation?.isPending) reloadConversation(conversation.id);
    reloadInboxThrottled();
    notifyOfMessage(message);
  });
  useSocketEvent('message:batch', messageBatchSchema, receiveMessages);
  useSocketEvent('message:read', zMessageReadEvent, event => {
    applyReadEvent(event);
    if (event.userId === userId) reloadInboxThrottled();
  });
  useSocketEvent('message:removed', zMessageRemovedEvent, ({ conversationId, messageId }) => {
    const isOpenChat = getCachedMessages(conversationId)?.[0]?.conversationKind === 'artistOpen';
    eraseCachedMessage(messageId);
    if (!isOpenChat) reloadInboxThrottled();
  });
  useSocketEvent('conversation:updated', zConversationEvent, ({ conversationId }) => {
    reloadConversation(conversationId);
    reloadInboxThrottled();
  });
  useSocketEvent('conversation:removed', zConversationEvent, ({ conversationId }) =>
    eraseCachedConversation(conversationId),
  );
  useSocketResync(reloadInbox);
  useEffect(() => subscribeToSignOut(clearAccountChats), []);
}
