import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildContentItem } from '../../../test/factories/content';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { useGuestStore } from '../../stores/guestStore';
import { HomeScreen } from './HomeScreen';

const story = buildContentItem({ title: 'Tour dates are out' });
const loop = buildContentItem({ title: 'The spin, on loop', mediaKind: 'gif' });

beforeEach(() => {
  useGuestStore.setState({ artistIds: ['twice'] });
});

async function renderLoadedFeed() {
  apiMock.onGet('/feed').reply(200, buildPage([story, loop]));
  await renderScreen(HomeScreen);
  await screen.findByText(story.title);
}

test('a filter requests its kind', async () => {
  await renderLoadedFeed();

  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'GIFs' })));

  expect(apiMock.history.get.at(-1).params).toMatchObject({ artists: 'twice', kind: 'gif' });
});

test('a card opens Content Detail', async () => {
  await renderLoadedFeed();

  fireEvent.press(screen.getByText(story.title));

  expect(getCurrentRoute()).toMatchObject({ name: 'ContentDetail', params: { itemId: story.id } });
});

test('Retry loads the feed after a failure', async () => {
  apiMock.onGet('/feed').reply(503);
  await renderScreen(HomeScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  apiMock.onGet('/feed').reply(200, buildPage([story]));

  fireEvent.press(retryButton);

  expect(await screen.findByText(story.title)).toBeOnTheScreen();
});

test('filters apply to the saved items while offline', async () => {
  await renderLoadedFeed();
  act(() => onlineManager.setOnline(false));

  fireEvent.press(screen.getByRole('tab', { name: 'GIFs' }));

  expect(await screen.findByText(loop.title)).toBeOnTheScreen();
  expect(screen.queryByText(story.title)).toBeNull();
});
