import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useSocket } from '../../context/SocketContext';
import type { ConversationDetail, MarkMessagesReadInput } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { useVisibleChatStore } from '../../stores/visibleChatStore';
import { useIsSocketConnected } from '../useSocketEvent';

/** Returns Infinity for an open chat or a request, which have no read state. */
export function getLastReadNumber(
  conversation: ConversationDetail | undefined,
  userId: string | null,
): number {
  if (!conversation || conversation.isRequest) return Infinity;
  return conversation.members.find(({ user }) => user.id === userId)?.lastReadSequenceNumber ?? 0;
}

/** Marks the messages up to sequenceNumber as read while the room is on screen. */
export function useReadReceipts(
  conversationId: string,
  conversation: ConversationDetail | undefined,
  sequenceNumber: number,
): void {
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isVisible = isFocused && isAppActive;
  const hasUnread = sequenceNumber > getLastReadNumber(conversation, useCurrentUserId());

  useEffect(() => {
    if (!isVisible) return;
    useVisibleChatStore.setState({ conversationId });
    return () => useVisibleChatStore.setState({ conversationId: null });
  }, [conversationId, isVisible]);

  useEffect(() => {
    if (!isVisible || !hasUnread || !isConnected) return;
    const payload: MarkMessagesReadInput = { conversationId, sequenceNumber };
    socket.emit('message:read', payload);
  }, [socket, conversationId, isVisible, hasUnread, isConnected, sequenceNumber]);
}
