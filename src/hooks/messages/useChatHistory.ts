import type { QueryState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import type { MessageOutput } from '../../services/api/generated';
import { listMessagesInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { isQueryInvalidated } from '../../services/api/queryCache';
import { findSavedChat, saveChat } from '../../stores/savedChatStore';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { buildSinglePage, getCachedConversation, getCachedMessages } from './chatCache';
import { useConversationRoom } from './useConversationRoom';

const SAVE_INTERVAL_MS = 1_000;
const RELOAD_RETRY_INTERVAL_MS = 3_000;

function saveCachedChat(conversationId: string): void {
  const messages = getCachedMessages(conversationId);
  const conversation = getCachedConversation(conversationId);
  if (messages) saveChat({ conversationId, conversation, messages });
}

/** Repeats a reload until it succeeds, because the history on screen may lack messages. */
function getRefetchInterval(query: { state: QueryState<unknown, unknown> }): number | false {
  return query.state.data !== undefined && isQueryInvalidated(query) && RELOAD_RETRY_INTERVAL_MS;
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
    refetchInterval: getRefetchInterval,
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
