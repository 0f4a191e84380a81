import type { PushMessage, PushService } from '../../src/services/adapters/pushService';
import { showToast } from '../../src/services/toasts';

type PushListener = (message: PushMessage) => void;

const TEST_MESSAGE: PushMessage = {
  title: 'Test notification',
  body: 'Push delivery works',
  path: '/notifications',
};

const receiveListeners = new Set<PushListener>();
const openListeners = new Set<PushListener>();

function addListener(listeners: Set<PushListener>, listener: PushListener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Delivers message as a push would, and shows it as a toast. */
function emitTestNotification(message = TEST_MESSAGE): void {
  receiveListeners.forEach(listener => listener(message));
  showToast(`${message.title}: ${message.body}`);
}

function tapTestNotification(message = TEST_MESSAGE): void {
  openListeners.forEach(listener => listener(message));
}

// For the debugger's console and the end-to-end tests.
Object.assign(globalThis, { emitTestNotification, tapTestNotification });

export const fakePushService: PushService = {
  register: async () => 'dev-push-token',
  unregister: async () => console.info('[push] unregistered'),
  onReceive: listener => addListener(receiveListeners, listener),
  onOpen: listener => addListener(openListeners, listener),
  displayMessage: async ({ title, body }) => console.info(`[push] ${title}: ${body}`),
  isPermissionDenied: async () => false,
};
