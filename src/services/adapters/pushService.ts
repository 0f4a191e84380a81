export interface PushMessage {
  /** A message replaces the displayed one that has the same id. */
  id?: string;
  title: string;
  body: string;
  /** What a tap opens: a path of navigation/linking.ts, such as "/posts/<id>". */
  path: string;
}

type Unsubscribe = () => void;

export interface PushService {
  /** Asks for permission. Resolves to null when it is denied or the system issues no token. */
  register: () => Promise<string | null>;
  /** Invalidates the token, and removes the displayed notifications. */
  unregister: () => Promise<void>;
  /** Calls listener with each notification that arrives while the app is in the foreground. */
  onReceive: (listener: (message: PushMessage) => void) => Unsubscribe;
  /** Calls listener with each tapped notification, including the one that started the app. */
  onOpen: (listener: (message: PushMessage) => void) => Unsubscribe;
  /** Shows a local notification. Does nothing without permission. */
  displayMessage: (message: PushMessage) => Promise<void>;
  isPermissionDenied: () => Promise<boolean>;
}
