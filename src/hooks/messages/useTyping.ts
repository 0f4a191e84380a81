import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useSocket } from '../../context/SocketContext';
import { zMessageOutput, zTypingEvent } from '../../services/api/generated/zod.gen';
import { useSocketEvent } from '../useSocketEvent';

const ANNOUNCEMENT_INTERVAL_MS = 3_000;
const TYPING_TIMEOUT_MS = 5_000;

/** Returns the function to call on each keystroke. */
export function useAnnounceTyping(conversationId: string): () => void {
  const socket = useSocket();
  return useThrottledCallback(
    () => {
      if (socket.connected) socket.emit('conversation:typing', { conversationId });
    },
    ANNOUNCEMENT_INTERVAL_MS,
    { trailing: false },
  );
}

export function useTypingUserIds(conversationId: string): string[] {
  // Ordered by expiry.
  const [typists, setTypists] = useState<{ userId: string; expiresAt: number }[]>([]);

  function removeTypist(userId: string) {
    setTypists(current => current.filter(typist => typist.userId !== userId));
  }

  useSocketEvent('conversation:typing', zTypingEvent, event => {
    if (event.conversationId !== conversationId) return;
    const typist = { userId: event.userId, expiresAt: Date.now() + TYPING_TIMEOUT_MS };
    removeTypist(event.userId);
    setTypists(current => [...current, typist]);
  });
  useSocketEvent('message:new', zMessageOutput, message => {
    if (message.conversationId === conversationId) removeTypist(message.senderId);
  });

  const [oldestTypist] = typists;
  useEffect(() => {
    if (!oldestTypist) return;
    const { userId, expiresAt } = oldestTypist;
    const timer = setTimeout(removeTypist, expiresAt - Date.now(), userId);
    return () => clearTimeout(timer);
  }, [oldestTypist]);

  return typists.map(typist => typist.userId);
}
