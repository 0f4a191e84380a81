import { useEffect, useRef } from 'react';
import type { Socket } from 'socket.io-client';
import { z } from 'zod';
import { useSocket } from '../../context/SocketContext';
import { CodedError, getErrorMessage } from '../../services/api/errors';
import type { SendMessageInput, SocketError } from '../../services/api/generated';
import { zSendMessageAck, zSocketErrorAck } from '../../services/api/generated/zod.gen';
import { showErrorToast } from '../../services/toasts';
import {
  discardOutboxEntry,
  failOutboxEntry,
  type OutboxEntry,
  useOutboxStore,
} from '../../stores/outboxStore';
import { expireSession, useCurrentUserId } from '../../stores/sessionStore';
import { isChatVisible } from '../../stores/visibleChatStore';
import { useIsSocketConnected } from '../useSocketEvent';
import { reloadConversation } from './chatCache';
import { receiveMessages } from './receiveMessages';

const SEND_INTERVAL_MS = 1_000;
const ACK_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 2_000;

const ackSchema = z.union([zSendMessageAck, zSocketErrorAck]);

function buildPayload(entry: OutboxEntry): SendMessageInput {
  const { conversationId, clientMessageId, text, image, replyTo, sharedTarget } = entry;
  return {
    conversationId,
    clientMessageId,
    text,
    imageKey: image?.key,
    replyToMessageId: replyTo?.id,
    sharedTarget,
  };
}

/** Leaves the entry queued unless the error is final. */
function handleRefusal(entry: OutboxEntry, { code }: SocketError): void {
  if (code === 'rate_limited' || code === 'unavailable') return;
  if (code === 'unauthenticated') return expireSession();
  if (code === 'message_already_sent') return discardOutboxEntry(entry);
  failOutboxEntry(entry, code);
  // The refusal may reveal a change, such as a block.
  reloadConversation(entry.conversationId);
  if (!isChatVisible(entry.conversationId)) {
    showErrorToast(`Message not sent. ${getErrorMessage(new CodedError(code))}`);
  }
}

/** Resolves to null when no ack arrives. The server recognizes the repetition that follows. */
async function emitEntry(socket: Socket, entry: OutboxEntry) {
  try {
    const payload = buildPayload(entry);
    return ackSchema.parse(
      await socket.timeout(ACK_TIMEOUT_MS).emitWithAck('message:send', payload),
    );
  } catch {
    return null;
  }
}

/** Sends the account's queued messages one at a time, in order and within the server's limit. */
export function useOutboxSender(): void {
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const userId = useCurrentUserId();
  const nextEntry = useOutboxStore(({ entries }) =>
    entries.find(entry => entry.senderId === userId && entry.errorCode === null),
  );
  const nextSendTime = useRef(0);

  useEffect(() => {
    if (!nextEntry || !isConnected) return;
    let isCurrent = true;
    let hasEmitted = false;
    let timer = setTimeout(sendEntry, nextSendTime.current - performance.now(), nextEntry);

    async function sendEntry(entry: OutboxEntry) {
      hasEmitted = true;
      const ack = await emitEntry(socket, entry);
      if (ack && 'message' in ack) return receiveMessages([ack.message]);
      if (ack) handleRefusal(entry, ack.error);
      const delay = ack?.error.retryAfterMs ?? RETRY_DELAY_MS;
      if (isCurrent) timer = setTimeout(sendEntry, delay, entry);
    }

    // Runs when the entry is acknowledged, fails or is discarded, and on a disconnect.
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      if (hasEmitted) nextSendTime.current = performance.now() + SEND_INTERVAL_MS;
    };
  }, [socket, isConnected, nextEntry]);
}
