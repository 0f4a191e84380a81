import type { InfiniteData, QueryFilters } from '@tanstack/react-query';
import type {
  ConversationDetail,
  ConversationOutput,
  MessageOutput,
  MessageReadEvent,
} from '../../services/api/generated';
import {
  getConversationQueryKey,
  listMessagesInfiniteQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { matchOperation, setDataKeepingStaleness } from '../../services/api/queryCache';
import { queryClient } from '../../services/api/queryClient';

export type Pages<Item> = InfiniteData<{ items: Item[]; nextCursor: string | null }, string>;

export function getHistoryKey(conversationId: string) {
  return listMessagesInfiniteQueryKey({ path: { id: conversationId } });
}

export function getConversationKey(conversationId: string) {
  return getConversationQueryKey({ path: { id: conversationId } });
}

export function buildSinglePage<Item>(items: Item[]): Pages<Item> {
  return { pages: [{ items, nextCursor: null }], pageParams: [''] };
}

export function flattenPages<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap(page => page.items);
}

/** Returns the loaded messages, newest first. */
export function getCachedMessages(conversationId: string): MessageOutput[] | undefined {
  const history = queryClient.getQueryData<Pages<MessageOutput>>(getHistoryKey(conversationId));
  return history && flattenPages(history);
}

export function getCachedConversation(conversationId: string): ConversationDetail | undefined {
  return queryClient.getQueryData(getConversationKey(conversationId));
}

export function findInboxConversation(conversationId: string): ConversationOutput | undefined {
  return queryClient
    .getQueriesData<Pages<ConversationOutput>>(matchOperation('listConversations'))
    .flatMap(([, inbox]) => (inbox ? flattenPages(inbox) : []))
    .find(conversation => conversation.id === conversationId);
}

/**
 * Applies a socket event to cached data. A response in flight may predate the event, so update
 * runs again after it and must be idempotent.
 */
export function applyLiveUpdate<Data>(filters: QueryFilters, update: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const applyUpdate = () => {
      const data = queryClient.getQueryData<Data>(query.queryKey);
      const updatedData = data && update(data);
      // Setting unchanged data would clear the query's error.
      if (updatedData !== data) setDataKeepingStaleness(query, updatedData);
    };
    applyUpdate();
    // A failed or cancelled request replaces no data.
    if (query.state.fetchStatus !== 'idle') query.promise?.then(applyUpdate, () => {});
  }
}

/** Refetches after a change. invalidateQueries alone would keep a first request that predates it. */
export async function reloadQueries(filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries({ ...filters, predicate: query => !query.state.data });
  await queryClient.invalidateQueries(filters);
}

export function reloadInbox(): void {
  void reloadQueries(matchOperation('listConversations'));
  void reloadQueries(matchOperation('getInboxCounts'));
}

export function reloadConversation(conversationId: string): void {
  void reloadQueries({ queryKey: getConversationKey(conversationId) });
  void reloadQueries({ queryKey: getHistoryKey(conversationId) });
}

export function cacheConversation(conversation: ConversationDetail): void {
  queryClient.setQueryData(getConversationKey(conversation.id), conversation);
  reloadInbox();
}

export function applyReadEvent(event: MessageReadEvent): void {
  const { conversationId, userId, lastReadSequenceNumber } = event;
  applyLiveUpdate<ConversationDetail>(
    { queryKey: getConversationKey(conversationId) },
    conversation => ({
      ...conversation,
      members: conversation.members.map(member =>
        member.user.id === userId && member.lastReadSequenceNumber < lastReadSequenceNumber
          ? { ...member, lastReadSequenceNumber }
          : member,
      ),
    }),
  );
}
