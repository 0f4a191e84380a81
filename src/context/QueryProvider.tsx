import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type PropsWithChildren, useEffect } from 'react';
import { AppState } from 'react-native';
import { matchOperation } from '../services/api/queryCache';
import { queryClient } from '../services/api/queryClient';
import { useSessionStore } from '../stores/sessionStore';

const storagePersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'fanchant.queries',
  // A stored error would carry its request's Authorization header.
  serialize: client =>
    JSON.stringify(client, (key, value) =>
      key === 'error' || key === 'fetchFailureReason' ? null : value,
    ),
});

/** A stored cache is restored only for the account and app version that wrote it. */
function getCacheOwner(): string {
  const userId = useSessionStore.getState().session?.userId ?? 'guest';
  return `${Constants.expoConfig?.version}:${userId}`;
}

const persister: typeof storagePersister = {
  ...storagePersister,
  persistClient: client => storagePersister.persistClient({ ...client, buster: getCacheOwner() }),
};

function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

function subscribeToConnectivity(): () => void {
  // The reachability test would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(state => onlineManager.setOnline(state.isConnected !== false));
}

function subscribeToAppState(): () => void {
  const subscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

function subscribeToAccountChanges(): () => void {
  return useSessionStore.subscribe((state, previous) => {
    if (state.session?.userId === previous.session?.userId) return;
    const cache = queryClient.getQueryCache();
    const publicQueries = cache.findAll(matchOperation('listArtists'));
    for (const query of cache.getAll()) {
      if (!publicQueries.includes(query)) clearQuery(query);
    }
  });
}

function clearQuery(query: Query): void {
  // reset() alone returns a restored query to its stored data.
  query.reset();
  query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
}

export function QueryProvider({ children }: PropsWithChildren) {
  const userId = useSessionStore(state => state.session?.userId);

  useEffect(subscribeToConnectivity, []);
  useEffect(subscribeToAppState, []);
  useEffect(subscribeToAccountChanges, []);
  // Runs after the screens have rendered for the new account, so disabled queries stay idle.
  useEffect(() => {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }, [userId]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        buster: getCacheOwner(),
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery },
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
