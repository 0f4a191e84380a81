import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { useQuery } from '@tanstack/react-query';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../services/api/queryClient';
import { endSession, expireSession, startSession, useSessionStore } from '../stores/sessionStore';
import { QueryProvider } from './QueryProvider';

// Without the throttle, every snapshot of the cache reaches the storage.
jest.mock('@tanstack/query-async-storage-persister', () => ({
  createAsyncStoragePersister: ({ storage, key, serialize }) => ({
    persistClient: client => storage.setItem(key, serialize(client)),
    restoreClient: async () => JSON.parse(await storage.getItem(key)),
    removeClient: () => storage.removeItem(key),
  }),
}));

const fetchOwnerName = jest.fn();

function AccountData({ name }) {
  const { data = 'nobody' } = useQuery({
    queryKey: [name],
    queryFn: fetchOwnerName,
    ...PERSISTED_QUERY_OPTIONS,
  });
  return <Text>{`${name} of ${data}`}</Text>;
}

function renderApp() {
  return renderAsync(
    <QueryProvider>
      <AccountData name="feed" />
      <AccountData name="inbox" />
    </QueryProvider>,
  );
}

function signIn(userId) {
  startSession({ token: `${userId}-token`, userId });
}

async function renderAppAsAlice() {
  signIn('alice');
  await renderApp();
  await screen.findByText('inbox of alice');
}

function stallRequests() {
  fetchOwnerName.mockImplementation(() => new Promise(() => {}));
}

async function restartAppAs(userId) {
  await screen.unmountAsync();
  queryClient.clear();
  signIn(userId);
  await renderApp();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  fetchOwnerName.mockImplementation(
    async () => useSessionStore.getState().session?.userId ?? 'guest',
  );
});

test('reads the network state again on returning to the foreground', async () => {
  await renderApp();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  await act(async () => handleAppStateChange('active'));

  expect(NetInfo.refresh).toHaveBeenCalled();
});

test('reloads the open queries after sign-in', async () => {
  await renderApp();
  await screen.findByText('feed of guest');

  await act(async () => signIn('alice'));

  expect(await screen.findByText('feed of alice')).toBeOnTheScreen();
});

test('reloads the open queries after sign-out', async () => {
  await renderAppAsAlice();

  await act(async () => endSession());

  expect(await screen.findByText('feed of guest')).toBeOnTheScreen();
});

test('hides the data of an expired session before the reload responds', async () => {
  await renderAppAsAlice();
  stallRequests();

  await act(async () => expireSession());

  expect(await screen.findByText('inbox of nobody')).toBeOnTheScreen();
});

test('restores the stored cache for the same account', async () => {
  await renderAppAsAlice();
  stallRequests();

  await restartAppAs('alice');

  expect(await screen.findByText('inbox of alice')).toBeOnTheScreen();
});

test('discards the stored cache of another account', async () => {
  await renderAppAsAlice();

  await restartAppAs('bob');

  expect(await screen.findByText('inbox of bob')).toBeOnTheScreen();
});

test('never stores the data of an account under the next owner', async () => {
  await renderAppAsAlice();
  const setItem = jest.spyOn(AsyncStorage, 'setItem');

  await act(async () => endSession());

  const guestSnapshots = setItem.mock.calls
    .map(([, value]) => value)
    .filter(value => value.includes(':guest"'));
  expect(guestSnapshots).not.toHaveLength(0);
  expect(guestSnapshots.join()).not.toContain('alice');
});
