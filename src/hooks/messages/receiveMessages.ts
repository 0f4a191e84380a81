import { listMessages, type MessageOutput } from '../../services/api/generated';
import { queryClient } from '../../services/api/queryClient';
import { discardOutboxEntry, findOutboxEntry } from '../../stores/outboxStore';
import { saveMessage } from '../../stores/savedChatStore';
import {
  applyLiveUpdate,
  buildSinglePage,
  flattenPages,
  getCachedMessages,
  getHistoryKey,
  type Pages,
} from './chatCache';
import { omitRemovedMessages } from './eraseCachedMessages';

const OPEN_CHAT_HISTORY_LENGTH = 500;
// Concurrent messages may arrive out of order, which closes a gap without a request.
const GAP_CHECK_DELAY_MS = 1_000;

const conversationIdsWithGap = new Set<string>();

function mergeMessages(history: Pages<MessageOutput>, messages: MessageOutput[]) {
  const [newestPage, ...olderPages] = history.pages;
  if (!newestPage) return history;
  const pageStart = newestPage.nextCursor ? (newestPage.items.at(-1)?.sequenceNumber ?? 0) : 0;
  const knownIds = new Set(newestPage.items.map(message => message.id));
  const items = messages
    .filter(message => message.sequenceNumber > pageStart && !knownIds.has(message.id))
    .concat(newestPage.items)
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
  return { ...history, pages: [{ ...newestPage, items }, ...olderPages] };
}

function limitOpenChat(history: Pages<MessageOutput>): Pages<MessageOutput> {
  const messages = flattenPages(history);
  const isOpenChat = messages[0]?.conversationKind === 'artistOpen';
  if (!isOpenChat || messages.length <= OPEN_CHAT_HISTORY_LENGTH) return history;
  return buildSinglePage(messages.slice(0, OPEN_CHAT_HISTORY_LENGTH));
}

function addToHistory(conversationId: string, messages: MessageOutput[]): void {
  applyLiveUpdate<Pages<MessageOutput>>({ queryKey: getHistoryKey(conversationId) }, history =>
    limitOpenChat(mergeMessages(history, omitRemovedMessages(messages))),
  );
}

function hasGapAfter(conversationId: string, sequenceNumber: number): boolean {
  const messages = getCachedMessages(conversationId) ?? [];
  const newerMessages = messages.filter(message => message.sequenceNumber > sequenceNumber);
  return (messages[0]?.sequenceNumber ?? 0) > sequenceNumber + newerMessages.length;
}

/** Adds the messages after sequenceNumber. Numbers that stay absent are blocked or unsent. */
async function fetchMessagesAfter(conversationId: string, sequenceNumber: number, cursor?: string) {
  const { data: page } = await listMessages({ path: { id: conversationId }, query: { cursor } });
  addToHistory(conversationId, page.items);
  if (page.nextCursor && page.items.every(message => message.sequenceNumber > sequenceNumber)) {
    await fetchMessagesAfter(conversationId, sequenceNumber, page.nextCursor);
  }
}

function scheduleGapCheck(conversationId: string, sequenceNumber: number): void {
  if (conversationIdsWithGap.has(conversationId)) return;
  conversationIdsWithGap.add(conversationId);
  setTimeout(() => {
    conversationIdsWithGap.delete(conversationId);
    if (!hasGapAfter(conversationId, sequenceNumber)) return;
    fetchMessagesAfter(conversationId, sequenceNumber).catch(() =>
      queryClient.invalidateQueries({ queryKey: getHistoryKey(conversationId) }),
    );
  }, GAP_CHECK_DELAY_MS);
}

/** Replaces an outbox entry with its message in storage, also when its room has been closed. */
function settleOutboxEntry(message: MessageOutput): void {
  const entry = findOutboxEntry(message);
  if (!entry) return;
  saveMessage(message);
  discardOutboxEntry(entry);
}

/** Adds delivered or acknowledged messages of one conversation to its history, once and in order. */
export function receiveMessages(messages: MessageOutput[]): void {
  const conversationId = messages[0]?.conversationId;
  if (!conversationId) return;
  const previousNumber = getCachedMessages(conversationId)?.[0]?.sequenceNumber ?? 0;
  addToHistory(conversationId, messages);
  if (hasGapAfter(conversationId, previousNumber)) scheduleGapCheck(conversationId, previousNumber);
  messages.forEach(settleOutboxEntry);
}
