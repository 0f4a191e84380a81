export interface PushService {
  /** Resolves to null when permission is denied. */
  register: () => Promise<string | null>;
}
