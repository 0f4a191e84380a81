import { useEffect } from 'react';
import { AppState } from 'react-native';
import { recordActivity } from '../../stores/absenceStore';

const HEARTBEAT_INTERVAL_MS = 60_000;

/** Records when the app is in use. The heartbeat covers an exit without a change of state. */
export function useActivityTracking(): void {
  useEffect(() => {
    recordActivity();
    const subscription = AppState.addEventListener('change', () => recordActivity());
    const heartbeat = setInterval(() => {
      if (AppState.currentState === 'active') recordActivity();
    }, HEARTBEAT_INTERVAL_MS);
    return () => {
      subscription.remove();
      clearInterval(heartbeat);
    };
  }, []);
}
