import { useEffect } from 'react';
import { AppState } from 'react-native';
import { recordActivity } from '../../stores/absenceStore';
import { useAppStateChange } from '../useAppStateChange';

const HEARTBEAT_INTERVAL_MS = 60_000;

/** Records when the app is in use. The heartbeat covers an exit without a change of state. */
export function useActivityTracking(): void {
  useAppStateChange(() => recordActivity());
  useEffect(() => {
    recordActivity();
    const heartbeat = setInterval(() => {
      if (AppState.currentState === 'active') recordActivity();
    }, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(heartbeat);
  }, []);
}
