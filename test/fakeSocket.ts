import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';

/** A connected socket. receive() delivers a server event; emitWithAck is a mock. */
export function createFakeSocket() {
  const serverEvents = new EventEmitter().setMaxListeners(0);
  const socket = {
    connected: true,
    on: (eventName, listener) => serverEvents.on(eventName, listener) && socket,
    off: (eventName, listener) => serverEvents.off(eventName, listener) && socket,
    timeout: () => socket,
    emit: jest.fn(),
    emitWithAck: jest.fn().mockResolvedValue({}),
    receive: (eventName, payload?) => act(async () => void serverEvents.emit(eventName, payload)),
  };
  return socket;
}
