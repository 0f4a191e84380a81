import { isBefore } from 'date-fns/isBefore';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { ConversationDetail, MessageOutput } from '../../services/api/generated';
import { useOutboxStore } from '../../stores/outboxStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { useIsSocketConnected } from '../useSocketEvent';
import { buildTimeline, type TimelineRow } from './timeline';
import { getLastReadNumber } from './useReadReceipts';

interface ReadState {
  openedAt: Date;
  lastReadNumber: number;
}

/** The messages before the viewer's latest own message count as read. */
function findFirstUnread(
  messages: MessageOutput[],
  viewerId: string | null,
  { openedAt, lastReadNumber }: ReadState,
): MessageOutput | undefined {
  const earlierMessages = messages.filter(message => isBefore(message.sentAt, openedAt));
  const latestOwnMessage = earlierMessages.find(message => message.senderId === viewerId);
  const readNumber = Math.max(lastReadNumber, latestOwnMessage?.sequenceNumber ?? 0);
  return earlierMessages.filter(message => message.sequenceNumber > readNumber).at(-1);
}

export function useTimeline(
  conversationId: string,
  conversation: ConversationDetail | undefined,
  messages: MessageOutput[],
): TimelineRow[] {
  const viewerId = useCurrentUserId();
  const isConnected = useIsSocketConnected();
  const outboxEntries = useOutboxStore(
    useShallow(({ entries }) =>
      entries.filter(
        entry => entry.conversationId === conversationId && entry.senderId === viewerId,
      ),
    ),
  );
  // The divider marks what was unread when the room opened, and stays there while it is read.
  const [initialReadState] = useState(() => ({
    openedAt: new Date(),
    lastReadNumber: getLastReadNumber(conversation, viewerId),
  }));

  return useMemo(() => {
    return buildTimeline({
      messages,
      outboxEntries,
      conversation,
      viewerId,
      isConnected,
      firstUnreadId: findFirstUnread(messages, viewerId, initialReadState)?.id,
    });
  }, [messages, outboxEntries, conversation, viewerId, isConnected, initialReadState]);
}
