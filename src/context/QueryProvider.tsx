import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect } from 'react';
import { AppState } from 'react-native';
import { queryClient } from '../services/api/queryClient';
import { useCurrentUserId } from '../stores/sessionStore';
import { getPersistOptions, subscribeToAccountChanges } from './accountCache';

function subscribeToConnectivity(): () => void {
  // The reachability test would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(state => onlineManager.setOnline(state.isConnected !== false));
}

function subscribeToAppState(): () => void {
  const subscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    // iOS reports no change of the network to an app in the background.
    if (state === 'active') void NetInfo.refresh();
  });
  return () => subscription.remove();
}

export function QueryProvider({ children }: PropsWithChildren) {
  const userId = useCurrentUserId();

  useEffect(subscribeToConnectivity, []);
  useEffect(subscribeToAppState, []);
  useEffect(subscribeToAccountChanges, []);
  // Runs after the screens have rendered for the new account, so disabled queries stay idle.
  useEffect(() => {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }, [userId]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={getPersistOptions()}>
      {children}
    </PersistQueryClientProvider>
  );
}
