import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { apiMock, buildPage } from '../test/apiMock';
import { buildContentItem } from '../test/factories/content';
import { createFakeAdapters } from '../test/fakeAdapters';
import { createApp } from './App';
import { useGuestStore } from './stores/guestStore';

jest.mock('socket.io-client', () => ({
  io: () => ({
    ...require('../test/fakeSocket').createFakeSocket(),
    connect: jest.fn(),
    disconnect: jest.fn(),
  }),
}));

const item = buildContentItem({ title: 'Encore night' });

async function launchApp({ initialUrl = null, adapters = createFakeAdapters() } = {}) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  adapters.mediaFiles.listNames.mockResolvedValue([]);
  const App = createApp('https://api.example', adapters);
  await renderAsync(<App />);
}

async function openShareSheet() {
  useGuestStore.setState({ hasCompletedOnboarding: true, artistIds: item.artistIds });
  await launchApp();
  fireEvent.press(await screen.findByRole('button', { name: /^Share/ }));
  await screen.findByRole('button', { name: 'Close' });
}

beforeEach(() => {
  apiMock.onGet('/feed').reply(200, buildPage([item]));
});

test('a link that arrives before onboarding leads back to onboarding', async () => {
  await launchApp({ initialUrl: 'fanchant://settings' });

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Who do you stan?')).toBeOnTheScreen();
});

test('a truncated link reports that its target is unavailable', async () => {
  apiMock.onGet('/giveaways/3f').reply(422, { code: 'invalid_input', message: 'invalid UUID' });

  await launchApp({ initialUrl: 'fanchant://giveaways/3f' });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('the notification that started the app opens its screen', async () => {
  const adapters = createFakeAdapters();
  adapters.pushService.onOpen.mockImplementation(listener => listener({ path: '/settings' }));

  await launchApp({ adapters });

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a link closes the open sheet', async () => {
  await openShareSheet();
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  await act(async () => handleUrl({ url: 'fanchant://settings' }));

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('an open sheet hides its screen from screen readers', async () => {
  await openShareSheet();

  expect(screen.queryByRole('button', { name: 'Open menu' })).toBeNull();
});
