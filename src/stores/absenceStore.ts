import { createPersistedStore } from './storedState';

const MINIMUM_ABSENCE_MS = 6 * 60 * 60 * 1000;

interface AbsenceState {
  lastActiveAt: string | null;
  /** The start of the last long absence, until the fan has read its digest. */
  digestSince: string | null;
}

export const useAbsenceStore = createPersistedStore<AbsenceState>('absence', {
  lastActiveAt: null,
  digestSince: null,
});

export function recordActivity(now: Date = new Date()): void {
  useAbsenceStore.setState(({ lastActiveAt, digestSince }) => {
    const absenceMs = lastActiveAt ? now.getTime() - Date.parse(lastActiveAt) : 0;
    return {
      lastActiveAt: now.toISOString(),
      digestSince: absenceMs >= MINIMUM_ABSENCE_MS ? lastActiveAt : digestSince,
    };
  });
}

export function markDigestRead(): void {
  useAbsenceStore.setState({ digestSince: null });
}
