import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildContentItem } from '../../../test/factories/content';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { OFFLINE_ITEMS_KEY } from '../../hooks/home/useHomeItems';
import { matchOperation } from '../../services/api/queryCache';
import { queryClient } from '../../services/api/queryClient';
import { useGuestStore } from '../../stores/guestStore';
import { HomeScreen } from './HomeScreen';

const newsItem = buildContentItem({ title: 'Tour dates are out' });
const gifItem = buildContentItem({ title: 'The spin, on loop', mediaKind: 'gif' });

beforeEach(() => {
  useGuestStore.setState({ artistIds: ['twice'] });
});

async function renderLoadedFeed() {
  apiMock.onGet('/feed').reply(200, buildPage([newsItem, gifItem]));
  await renderScreen(HomeScreen);
  await screen.findByText(newsItem.title);
}

function scrollFeed(y) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { height: 4000 },
    layoutMeasurement: { height: 800 },
  };
  return act(async () => fireEvent.scroll(screen.getByText(newsItem.title), { nativeEvent }));
}

function setFeedAge(ageMinutes) {
  const updatedAt = Date.now() - ageMinutes * 60_000;
  queryClient.setQueriesData(matchOperation('getFeed'), pages => pages, { updatedAt });
}

test('a filter requests its kind', async () => {
  await renderLoadedFeed();

  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'GIFs' })));

  expect(apiMock.history.get.at(-1).params).toMatchObject({ artists: 'twice', kind: 'gif' });
});

test('a card opens Content Detail', async () => {
  await renderLoadedFeed();

  fireEvent.press(screen.getByText(newsItem.title));

  expect(getCurrentRoute()).toMatchObject({
    name: 'ContentDetail',
    params: { itemId: newsItem.id },
  });
});

test('Retry loads the feed after a failure', async () => {
  apiMock.onGet('/feed').reply(503);
  await renderScreen(HomeScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  apiMock.onGet('/feed').reply(200, buildPage([newsItem]));

  fireEvent.press(retryButton);

  expect(await screen.findByText(newsItem.title)).toBeOnTheScreen();
});

test('cached items show before any request ends', async () => {
  apiMock.reset();
  apiMock.onAny().reply(() => new Promise(() => {}));
  queryClient.setQueryData(OFFLINE_ITEMS_KEY, [newsItem]);

  await renderScreen(HomeScreen);

  expect(await screen.findByText(newsItem.title)).toBeOnTheScreen();
});

test('filters apply to the saved items while offline', async () => {
  await renderLoadedFeed();
  act(() => onlineManager.setOnline(false));

  fireEvent.press(screen.getByRole('tab', { name: 'GIFs' }));

  expect(await screen.findByText(gifItem.title)).toBeOnTheScreen();
  expect(screen.queryByText(newsItem.title)).toBeNull();
});

test.each([
  { scrollOffset: 0, ageMinutes: 10, expectedRequestCount: 2 },
  { scrollOffset: 900, ageMinutes: 10, expectedRequestCount: 1 },
  { scrollOffset: 900, ageMinutes: 90, expectedRequestCount: 2 },
])(
  'returning after $ageMinutes minutes to offset $scrollOffset makes $expectedRequestCount feed requests in all',
  async ({ scrollOffset, ageMinutes, expectedRequestCount }) => {
    await renderLoadedFeed();
    await scrollFeed(scrollOffset);
    setFeedAge(ageMinutes);

    await act(async () => focusManager.onFocus());

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    const feedRequests = apiMock.history.get.filter(request => request.url === '/feed');
    expect(feedRequests).toHaveLength(expectedRequestCount);
  },
);
