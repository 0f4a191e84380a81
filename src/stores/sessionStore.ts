import { create } from 'zustand';
import type { TokenStorage } from '../services/adapters/tokenStorage';
import { createPersistedStore } from './storedState';

const STORAGE_KEY = 'fanchant.session';

interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** True when the server ended the last session, and false when the user signed out. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

/** The account whose drafts, reminders and searches are on this phone. An expiry keeps it. */
const dataOwnerStore = createPersistedStore<{ userId: string | null }>('dataOwner', {
  userId: null,
});

export function startSession(session: Session): void {
  dataOwnerStore.setState({ userId: session.userId });
  useSessionStore.setState({ session, hasExpired: false });
}

export function endSession(): void {
  useSessionStore.setState({ session: null, hasExpired: false });
  dataOwnerStore.setState({ userId: null });
}

export function expireSession(): void {
  useSessionStore.setState({ session: null, hasExpired: true });
}

/** Returns null for a guest. */
export function useCurrentUserId(): string | null {
  return useSessionStore(state => state.session?.userId ?? null);
}

/**
 * Calls listener when an account signs out. An account whose session expired counts as signed out
 * only once another account signs in.
 */
export function subscribeToSignOut(listener: (userId: string) => void): () => void {
  return dataOwnerStore.subscribe(({ userId }, previous) => {
    if (previous.userId !== null && previous.userId !== userId) listener(previous.userId);
  });
}

/** Loads the stored session, and stores every later change. */
export async function restoreSession(storage: TokenStorage): Promise<void> {
  // The keystore cannot decrypt its entries after some system restores; the user signs in again.
  const storedSession = await storage.getItem(STORAGE_KEY).catch(() => null);
  if (storedSession) startSession(JSON.parse(storedSession));
  useSessionStore.subscribe(({ session }) =>
    session
      ? storage.setItem(STORAGE_KEY, JSON.stringify(session))
      : storage.removeItem(STORAGE_KEY),
  );
}
