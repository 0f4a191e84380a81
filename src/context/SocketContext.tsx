import { onlineManager } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, use, useEffect, useMemo } from 'react';
import { io, type Socket } from 'socket.io-client';
import { getApiUrl } from '../services/api/apiClient';
import { expireSession, useSessionStore } from '../stores/sessionStore';

const RECONNECT_DELAY_MS = 2_000;

export const SocketContext = createContext<Socket | null>(null);

/** Keeps socket connected while the phone is online. Returns the function that ends this. */
function maintainConnection(socket: Socket): () => void {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function syncConnection() {
    if (onlineManager.isOnline()) socket.connect();
    else socket.disconnect();
  }

  // Socket.IO does not reconnect after the server refuses or ends a connection.
  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    if (!socket.active) reconnectTimer = setTimeout(syncConnection, RECONNECT_DELAY_MS);
  }

  function handleConnectError(error: Error) {
    if (error.message === 'unauthenticated') expireSession();
    else scheduleReconnect();
  }

  socket.on('connect_error', handleConnectError).on('disconnect', scheduleReconnect);
  const unsubscribe = onlineManager.subscribe(syncConnection);
  syncConnection();

  return () => {
    unsubscribe();
    clearTimeout(reconnectTimer);
    socket.off('connect_error', handleConnectError).off('disconnect', scheduleReconnect);
    socket.disconnect();
  };
}

/** Provides one socket per session. A guest's socket has no token. */
export function SocketProvider({ children }: PropsWithChildren) {
  const token = useSessionStore(state => state.session?.token);
  const socket = useMemo(
    () =>
      io(getApiUrl(), {
        auth: { token },
        autoConnect: false,
        forceNew: true,
        // Polling would need sticky sessions across API processes.
        transports: ['websocket'],
      }),
    [token],
  );

  useEffect(() => maintainConnection(socket), [socket]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

export function useSocket(): Socket {
  const socket = use(SocketContext);
  if (!socket) throw new Error('useSocket was called outside SocketProvider');
  return socket;
}
