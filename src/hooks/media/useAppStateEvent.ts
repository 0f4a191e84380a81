import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls listener each time the app's state changes to targetState. */
export function useAppStateEvent(targetState: AppStateStatus, listener: () => void): void {
  const handleChange = useEffectEvent((state: AppStateStatus) => {
    if (state === targetState) listener();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => handleChange(state));
    return () => subscription.remove();
  }, []);
}
