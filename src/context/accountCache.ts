import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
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

/** The app version and account that the data in queryClient belongs to. */
let cacheOwner = '';

function getSessionOwner(): string {
  const userId = useSessionStore.getState().session?.userId ?? 'guest';
  return `${Constants.expoConfig?.version}:${userId}`;
}

function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** A stored cache is restored only for the account and app version that wrote it. */
export function getPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: {
      ...storagePersister,
      persistClient: client => storagePersister.persistClient({ ...client, buster: cacheOwner }),
    },
    buster: getSessionOwner(),
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

function clearQuery(query: Query): void {
  // reset() alone returns a restored query to its stored data.
  query.reset();
  query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
}

/** Clears every query but the artist catalog when the account changes. */
export function subscribeToAccountChanges(): () => void {
  cacheOwner = getSessionOwner();
  return useSessionStore.subscribe(() => {
    if (cacheOwner === getSessionOwner()) return;
    const cache = queryClient.getQueryCache();
    const publicQueries = cache.findAll(matchOperation('listArtists'));
    for (const query of cache.getAll()) {
      if (!publicQueries.includes(query)) clearQuery(query);
    }
    // Each clearQuery stores a snapshot, which still holds the previous owner's other queries.
    cacheOwner = getSessionOwner();
  });
}
