import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildArtist } from '../../../test/factories/artists';
import { buildContentItem } from '../../../test/factories/content';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { addRecentSearch, useRecentSearchStore } from '../../stores/recentSearchStore';
import { SearchScreen } from './SearchScreen';

const NO_RESULTS = { artists: [], hashtags: [], fans: [], items: [], hasMoreItems: false };

async function renderSearch(results = {}) {
  apiMock.onGet('/search').reply(200, { ...NO_RESULTS, ...results });
  apiMock
    .onGet('/search/popular-hashtags')
    .reply(200, buildPage([{ hashtag: 'comeback', itemCount: 9 }]));
  await renderScreen(SearchScreen);
  await screen.findByText('Hot right now');
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Search Fanchant'), text);
}

test('popular hashtags are suggested before typing', async () => {
  await renderSearch();

  expect(await screen.findByText('#comeback')).toBeOnTheScreen();
});

test('a member match opens the group', async () => {
  await renderSearch({ artists: [buildArtist({ memberName: 'Tzuyu' })] });
  typeQuery('tzuyu');

  fireEvent.press(await screen.findByText(/With Tzuyu/));

  expect(getCurrentRoute()).toMatchObject({ name: 'Artist', params: { artistId: 'twice' } });
});

test('fast typing sends one request', async () => {
  await renderSearch();

  ['l', 'lo', 'loona '].forEach(typeQuery);
  await screen.findByText('No results');

  const requests = apiMock.history.get.filter(request => request.url === '/search');
  expect(requests.map(request => request.params.query)).toEqual(['loona']);
});

test('a new query does not show the previous one’s empty result', async () => {
  await renderSearch();
  typeQuery('tuor');
  await screen.findByText('No results');
  apiMock.onGet('/search').reply(() => new Promise(() => {}));

  typeQuery('tour');

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('No results')).not.toBeOnTheScreen();
});

test('a missing artist is requested through Feedback', async () => {
  await renderSearch();
  typeQuery('Loona');

  fireEvent.press(await screen.findByRole('button', { name: 'Request an artist' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Feedback',
    params: { initialText: 'Please add this artist: Loona' },
  });
});

test('a typed hashtag is offered without a match from the server', async () => {
  await renderSearch();

  typeQuery('#보라해');

  expect(await screen.findByRole('link', { name: '#보라해' })).toBeOnTheScreen();
});

test('a chart position is not offered as a hashtag', async () => {
  await renderSearch();

  typeQuery('#1');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('initialText is searched at once', async () => {
  apiMock.onGet('/search').reply(200, NO_RESULTS);

  await renderScreen(SearchScreen, { params: { initialText: 'encore' } });

  expect(await screen.findByText(/Nothing matches “encore”/)).toBeOnTheScreen();
});

test('See all lists further headlines', async () => {
  await renderSearch({ items: [buildContentItem()], hasMoreItems: true });
  apiMock
    .onGet('/search/headlines')
    .reply(200, buildPage([buildContentItem({ title: 'An older tour' })]));
  typeQuery('tour');

  fireEvent.press(await screen.findByRole('button', { name: 'See all' }));

  expect(await screen.findByText('An older tour')).toBeOnTheScreen();
});

test('artists are found in the cached catalog while offline', async () => {
  await renderSearch();
  act(() => onlineManager.setOnline(false));

  typeQuery('방탄');

  expect(await screen.findByText('방탄소년단 · ARMY')).toBeOnTheScreen();
});

test('a submitted query moves to the top of the recent searches', async () => {
  ['tour', 'ive'].forEach(addRecentSearch);
  await renderSearch();
  typeQuery('Tour');

  fireEvent(screen.getByLabelText('Search Fanchant'), 'submitEditing');
  await screen.findByText('No results');

  expect(useRecentSearchStore.getState().queries).toEqual(['Tour', 'ive']);
});

test('a recent search can be removed', async () => {
  addRecentSearch('tour');
  await renderSearch();

  fireEvent.press(screen.getByRole('button', { name: 'Remove tour from recent searches' }));

  expect(screen.queryByText('tour')).not.toBeOnTheScreen();
});
