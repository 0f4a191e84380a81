import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isAfter } from 'date-fns/isAfter';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { ConversationDetail, MessageOutput, UserSummary } from '../../services/api/generated';
import {
  type ChatMessage,
  getMessageKey,
  hasMessageId,
  isAcknowledged,
  type OutboxEntry,
} from '../../stores/outboxStore';

const RUN_INTERVAL_MINUTES = 5;

/** A run is a sequence of messages that one sender wrote in quick succession. */
export interface TimelineRow {
  message: ChatMessage;
  isOwn: boolean;
  /** The sender whose name and avatar the row shows. Null for an own message, and in a DM. */
  labeledSender: UserSummary | null;
  linksUrls: boolean;
  /** Set on the first message of a day. */
  dayLabel: string | null;
  isFirstUnread: boolean;
  startsRun: boolean;
  endsRun: boolean;
  /** The delivery or read state of an own message. */
  statusLabel: string | null;
}

interface TimelineInput {
  /** Newest first. */
  messages: MessageOutput[];
  outboxEntries: OutboxEntry[];
  /** Absent for an open chat. */
  conversation?: ConversationDetail;
  viewerId: string | null;
  isConnected: boolean;
  firstUnreadId?: string;
}

export function formatDayLabel(timestamp: string, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return format(timestamp, 'EEEE');
  return format(timestamp, isSameYear(timestamp, now) ? 'MMMM d' : 'MMMM d, yyyy');
}

function isSameRun(earlier?: ChatMessage, later?: ChatMessage): boolean {
  if (!earlier || !later || earlier.senderId !== later.senderId) return false;
  return (
    isSameDay(earlier.sentAt, later.sentAt) &&
    differenceInMinutes(later.sentAt, earlier.sentAt) < RUN_INTERVAL_MINUTES
  );
}

/** A stranger's URL in a request or an open chat stays plain text, because it may be phishing. */
function isTrustedSender(message: ChatMessage, { conversation, viewerId }: TimelineInput): boolean {
  if (message.senderId === viewerId) return true;
  if (isAcknowledged(message) && message.sender.role === 'editor') return true;
  return conversation !== undefined && !conversation.isRequest;
}

function getStatusLabel(message: ChatMessage, { conversation, isConnected }: TimelineInput) {
  if (!isAcknowledged(message)) {
    if (message.errorCode) return 'Not sent';
    return isConnected ? 'Sending…' : 'Queued';
  }
  if (!conversation) return null;
  const readers = conversation.members.filter(
    member =>
      member.user.id !== message.senderId &&
      member.lastReadSequenceNumber >= message.sequenceNumber &&
      !isAfter(member.joinedAt, message.sentAt),
  );
  if (readers.length === 0) return 'Sent';
  return conversation.kind === 'dm' ? 'Read' : `Read by ${readers.length}`;
}

/** Lists the history oldest first, followed by the messages that are still in the outbox. */
export function buildTimeline(input: TimelineInput): TimelineRow[] {
  const acknowledgedKeys = new Set(input.messages.map(getMessageKey));
  const messages: ChatMessage[] = [
    ...[...input.messages].reverse(),
    ...input.outboxEntries.filter(entry => !acknowledgedKeys.has(getMessageKey(entry))),
  ];

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const isOwn = message.senderId === input.viewerId;
    const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    const showsSender = !isOwn && isAcknowledged(message) && message.conversationKind !== 'dm';
    return {
      message,
      isOwn,
      labeledSender: showsSender ? message.sender : null,
      linksUrls: isTrustedSender(message, input),
      dayLabel: startsDay ? formatDayLabel(message.sentAt) : null,
      isFirstUnread: hasMessageId(message, input.firstUnreadId),
      startsRun: !isSameRun(previous, message),
      endsRun: !isSameRun(message, messages[index + 1]),
      statusLabel: isOwn ? getStatusLabel(message, input) : null,
    };
  });
}
