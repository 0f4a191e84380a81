import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildContentItem } from '../../../test/factories/content';
import { buildArticle, buildGiveaway } from '../../../test/factories/discover';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { DiscoverScreen } from './DiscoverScreen';

const article = buildArticle();

beforeEach(() => {
  apiMock.onGet('/articles').reply(200, buildPage([article]));
  apiMock.onGet('/giveaways').reply(200, buildPage([]));
});

async function renderTrending(items) {
  apiMock.onGet('/trending').reply(200, buildPage(items));
  await renderScreen(DiscoverScreen);
  fireEvent.press(screen.getByRole('tab', { name: 'Trending' }));
}

test('a cover opens its article', async () => {
  await renderScreen(DiscoverScreen);

  fireEvent.press(await screen.findByText(article.title));

  expect(getCurrentRoute()).toMatchObject({ name: 'Article', params: { articleId: article.id } });
});

test('articles stay readable when giveaways fail to load', async () => {
  apiMock.onGet('/giveaways').reply(503);

  await renderScreen(DiscoverScreen);

  expect(await screen.findByText('Couldn’t load giveaways')).toBeOnTheScreen();
  expect(screen.getByText(article.title)).toBeOnTheScreen();
});

test('giveaways stay available when articles fail to load', async () => {
  apiMock.onGet('/articles').reply(503);
  apiMock.onGet('/giveaways').reply(200, buildPage([buildGiveaway()]));

  await renderScreen(DiscoverScreen);

  await screen.findByText('Couldn’t load stories');
  expect(await screen.findByRole('button', { name: 'Enter' })).toBeOnTheScreen();
});

test('a press on the editor’s note opens the item', async () => {
  const item = buildContentItem({ editorNote: 'Stay for the key change.' });
  await renderTrending([item]);

  fireEvent.press(await screen.findByText(item.editorNote));

  expect(getCurrentRoute()).toMatchObject({ name: 'ContentDetail', params: { itemId: item.id } });
});

test('Trending numbers its items', async () => {
  await renderTrending([buildContentItem(), buildContentItem()]);

  expect(await screen.findByLabelText('Number 2')).toBeOnTheScreen();
});

test('a failed refresh of Trending is reported', async () => {
  await renderTrending([buildContentItem()]);
  await screen.findByLabelText('Number 1');
  apiMock.onGet('/trending').networkError();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
});

test('a hashtag opens Hashtag Results', async () => {
  await renderTrending([buildContentItem({ hashtags: ['스키즈'] })]);

  fireEvent.press(await screen.findByText('#스키즈'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'HashtagResults',
    params: { hashtag: '스키즈' },
  });
});
