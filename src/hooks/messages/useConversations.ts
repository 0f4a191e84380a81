import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isMissingResource } from '../../services/api/errors';
import type { ConversationOutput, InboxCounts, InboxSection } from '../../services/api/generated';
import {
  getConversationOptions,
  getInboxCountsOptions,
  getOpenChatOptions,
  listConversationsInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '../../services/api/queryClient';
import { findSavedChat, getSavedChats, updateSavedChats } from '../../stores/savedChatStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { buildSinglePage } from './chatCache';
import { eraseCachedHistory } from './eraseCachedMessages';

const SAVED_INBOX_LENGTH = 20;

export function useInbox(section: InboxSection): PagedQuery<ConversationOutput> {
  const isSaved = section === 'chats';
  const inbox = usePagedQuery({
    ...listConversationsInfiniteOptions({ query: { section } }),
    enabled: useCurrentUserId() !== null,
    initialData: () => {
      const savedInbox = isSaved ? getSavedChats().inbox : undefined;
      return savedInbox && buildSinglePage(savedInbox);
    },
    initialDataUpdatedAt: 0,
  });
  const { items, status } = inbox;

  useEffect(() => {
    if (!isSaved || status !== 'loaded') return;
    updateSavedChats(() => ({ inbox: items.slice(0, SAVED_INBOX_LENGTH) }));
  }, [isSaved, status, items]);

  return inbox;
}

export function useInboxCounts(): InboxCounts {
  const { data } = useQuery({ ...getInboxCountsOptions(), enabled: useCurrentUserId() !== null });
  return data ?? { unreadCount: 0, requestCount: 0 };
}

export function useConversation(conversationId: string) {
  const query = useQuery({
    ...getConversationOptions({ path: { id: conversationId } }),
    enabled: useCurrentUserId() !== null,
    initialData: () => findSavedChat(conversationId)?.conversation,
    initialDataUpdatedAt: 0,
  });
  const isMissing = isMissingResource(query.error);

  // A member who was removed while offline has missed conversation:removed.
  useEffect(() => {
    if (isMissing) eraseCachedHistory(conversationId);
  }, [isMissing, conversationId]);

  return query;
}

export function useOpenChat(artistId: string) {
  return useQuery({
    ...getOpenChatOptions({ path: { id: artistId } }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}
