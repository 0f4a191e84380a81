import { randomUUID } from 'expo-crypto';
import type { MessageOutput, TargetInput } from '../services/api/generated';
import { createPersistedStore } from './storedState';

interface MessageContent extends Pick<MessageOutput, 'text' | 'image' | 'replyTo'> {
  sharedTarget: TargetInput | null;
}

type MessageAddress = Pick<MessageOutput, 'conversationId' | 'senderId'>;

/** A message that the server has not acknowledged. */
export interface OutboxEntry extends MessageContent, MessageAddress {
  clientMessageId: string;
  sentAt: string;
  /** Why the server refused the message. Such an entry waits for the user. */
  errorCode: string | null;
}

export type ChatMessage = MessageOutput | OutboxEntry;

/** The entries of every account on this phone, in sending order. */
export const useOutboxStore = createPersistedStore<{ entries: OutboxEntry[] }>('outbox', {
  entries: [],
});

export function isAcknowledged(message: ChatMessage): message is MessageOutput {
  return 'sequenceNumber' in message;
}

export function hasMessageId(message: ChatMessage, messageId?: string | null): boolean {
  return isAcknowledged(message) && message.id === messageId;
}

/** Identifies a message before and after its acknowledgement. */
export function getMessageKey(message: ChatMessage): string {
  return `${message.senderId}:${message.clientMessageId}`;
}

export function findOutboxEntry(message: MessageOutput): OutboxEntry | undefined {
  const key = getMessageKey(message);
  return useOutboxStore.getState().entries.find(entry => getMessageKey(entry) === key);
}

export function updateOutbox(update: (entries: OutboxEntry[]) => OutboxEntry[]): void {
  useOutboxStore.setState(({ entries }) => ({ entries: update(entries) }));
}

export function enqueueMessage(message: MessageAddress & Partial<MessageContent>): void {
  const entry: OutboxEntry = {
    text: null,
    image: null,
    replyTo: null,
    sharedTarget: null,
    ...message,
    clientMessageId: randomUUID(),
    sentAt: new Date().toISOString(),
    errorCode: null,
  };
  updateOutbox(entries => [...entries, entry]);
}

export function removeOutboxEntries(isMatch: (entry: OutboxEntry) => boolean): void {
  updateOutbox(entries => entries.filter(entry => !isMatch(entry)));
}

export function discardOutboxEntry({ clientMessageId }: OutboxEntry): void {
  removeOutboxEntries(entry => entry.clientMessageId === clientMessageId);
}

export function failOutboxEntry({ clientMessageId }: OutboxEntry, errorCode: string): void {
  updateOutbox(entries =>
    entries.map(entry =>
      entry.clientMessageId === clientMessageId ? { ...entry, errorCode } : entry,
    ),
  );
}

/** Moves a failed entry to the end of the queue, with the same clientMessageId. */
export function retryOutboxEntry(failedEntry: OutboxEntry): void {
  updateOutbox(entries => [
    ...entries.filter(entry => entry.clientMessageId !== failedEntry.clientMessageId),
    { ...failedEntry, sentAt: new Date().toISOString(), errorCode: null },
  ]);
}
