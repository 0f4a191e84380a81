import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Socket } from 'socket.io-client';
import { useSocket } from '../../context/SocketContext';
import type { SocketErrorAck } from '../../services/api/generated';
import { useIsSocketConnected } from '../useSocketEvent';
import { reloadConversation } from './chatCache';

const JOIN_RETRY_DELAY_MS = 2_000;

/** Returns the function that leaves the room. */
function joinRoom(socket: Socket, conversationId: string): () => void {
  let hasLeft = false;

  function requestJoin() {
    if (!hasLeft) socket.emit('conversation:join', { conversationId }, handleAck);
  }

  function handleAck({ error }: Partial<SocketErrorAck>) {
    if (error && error.code !== 'not_found') setTimeout(requestJoin, JOIN_RETRY_DELAY_MS);
    // Reloading after the join leaves no interval in which a message could be missed.
    else reloadConversation(conversationId);
  }

  requestJoin();
  socket.on('stream:reset', requestJoin);
  return () => {
    hasLeft = true;
    socket.off('stream:reset', requestJoin);
    if (socket.connected) socket.emit('conversation:leave', { conversationId });
  };
}

/**
 * Keeps the socket in the conversation's room while the screen is focused. The stack may hold a
 * conversation twice, so leaving on unmount would unsubscribe the remaining screen.
 */
export function useConversationRoom(conversationId: string): void {
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isConnected && isFocused) return joinRoom(socket, conversationId);
  }, [socket, conversationId, isConnected, isFocused]);
}
