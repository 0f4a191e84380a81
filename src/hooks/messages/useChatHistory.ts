import { useCallback, useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useSocket } from '../../context/SocketContext';
import type { MessageOutput } from '../../services/api/generated';
import { listMessagesInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { findSavedChat, saveChat } from '../../stores/savedChatStore';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useSocketResync } from '../useSocketEvent';
import {
  buildSinglePage,
  getCachedConversation,
  getCachedMessages,
  reloadConversation,
} from './chatCache';

const SAVE_INTERVAL_MS = 1_000;

function saveCachedChat(conversationId: string): void {
  const messages = getCachedMessages(conversationId);
  const conversation = getCachedConversation(conversationId);
  if (messages) saveChat({ conversationId, conversation, messages });
}

function useConversationRoom(conversationId: string): void {
  const socket = useSocket();

  // Reloading after the join leaves no interval in which a message could be missed.
  const joinRoom = useCallback(() => {
    socket.emit('conversation:join', { conversationId }, () => reloadConversation(conversationId));
  }, [socket, conversationId]);

  useSocketResync(joinRoom);
  useEffect(() => {
    if (socket.connected) joinRoom();
    return () => {
      if (socket.connected) socket.emit('conversation:leave', { conversationId });
    };
  }, [socket, conversationId, joinRoom]);
}

/** A conversation's live messages, newest first. It starts from the offline copy, and updates it. */
export function useChatHistory(conversationId: string): PagedQuery<MessageOutput> {
  const history = usePagedQuery({
    ...listMessagesInfiniteOptions({ path: { id: conversationId } }),
    initialData: () => {
      const savedChat = findSavedChat(conversationId);
      return savedChat && buildSinglePage(savedChat.messages);
    },
    initialDataUpdatedAt: 0,
    // It compares by index, so each new message would copy the others and render their rows.
    structuralSharing: false,
  });
  const saveThrottled = useThrottledCallback(saveCachedChat, SAVE_INTERVAL_MS);

  useConversationRoom(conversationId);
  useEffect(() => {
    saveThrottled(conversationId);
  }, [saveThrottled, conversationId, history.items]);
  useEffect(() => () => saveCachedChat(conversationId), [conversationId]);

  return history;
}
