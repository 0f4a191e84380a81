import { isBefore } from 'date-fns/isBefore';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { ConversationDetail, MessageOutput } from '../../services/api/generated';
import { useOutboxStore } from '../../stores/outboxStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { useIsSocketConnected } from '../useSocketEvent';
import { buildTimeline, type TimelineRow } from './timeline';
import { getLastReadNumber } from './useReadReceipts';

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
  const [opening] = useState(() => ({
    time: new Date(),
    lastReadNumber: getLastReadNumber(conversation, viewerId),
  }));

  return useMemo(() => {
    const unreadMessages = messages.filter(
      message =>
        message.sequenceNumber > opening.lastReadNumber &&
        message.senderId !== viewerId &&
        isBefore(message.sentAt, opening.time),
    );
    return buildTimeline({
      messages,
      outboxEntries,
      conversation,
      viewerId,
      isConnected,
      firstUnreadId: unreadMessages.at(-1)?.id,
    });
  }, [messages, outboxEntries, conversation, viewerId, isConnected, opening]);
}
