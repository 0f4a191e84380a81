import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { ZodType } from 'zod';
import { useSocket } from '../context/SocketContext';

/** Calls listener with each validated payload of a server event. */
export function useSocketEvent<Payload>(
  eventName: string,
  schema: ZodType<Payload>,
  listener: (payload: Payload) => void,
): void {
  const socket = useSocket();
  const onPayload = useEffectEvent((payload: unknown) => listener(schema.parse(payload)));

  useEffect(() => {
    const handlePayload = (payload: unknown) => onPayload(payload);
    socket.on(eventName, handlePayload);
    return () => void socket.off(eventName, handlePayload);
  }, [socket, eventName]);
}

/** Calls listener whenever events may have been missed: on connecting, and after a server outage. */
export function useSocketResync(listener: () => void): void {
  const socket = useSocket();
  const onResync = useEffectEvent(listener);

  useEffect(() => {
    const handleResync = () => onResync();
    socket.on('connect', handleResync).on('stream:reset', handleResync);
    return () => void socket.off('connect', handleResync).off('stream:reset', handleResync);
  }, [socket]);
}

export function useIsSocketConnected(): boolean {
  const socket = useSocket();
  const subscribe = useCallback(
    (onChange: () => void) => {
      socket.on('connect', onChange).on('disconnect', onChange);
      return () => void socket.off('connect', onChange).off('disconnect', onChange);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}
