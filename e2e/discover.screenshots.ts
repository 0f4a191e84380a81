import { openAsFan, pressButton, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { scrollToText } from './support/discover';
import { lengthenResponseText } from './support/longText';
import { openAsGuest } from './support/storage';

async function showTrending(page) {
  await page.getByRole('tab', { name: 'Trending' }).click();
  await expect(page.getByLabel('Number 2', { exact: true })).toBeVisible();
}

test('featured', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/discover');
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('featured');

  await captureStates('featured', ['listArticles', 'listGiveaways'], { emptyText: 'on its way' });
});

test('trending', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/discover');
  await showTrending(page);
  await capture('trending');

  await captureStates('trending', ['listTrendingItems'], { emptyText: 'Nothing is trending yet' });
});

test('trending rows', async ({ page, capture }) => {
  await openAsGuest(page, '/discover');
  await showTrending(page);
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 600);
  await capture('trending-rows');
});

test('discover with long titles', async ({ page, capture }) => {
  await lengthenResponseText(page);
  await openAsGuest(page, '/discover');
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('featured-long');

  await showTrending(page);
  await capture('trending-long');
});

test('hashtag results', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/hashtags/twice');
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('hashtag');

  await captureStates('hashtag', ['listHashtagItems'], { emptyText: 'Nothing here yet' });

  await page.getByRole('tab', { name: 'Fan posts' }).click();
  await capture('hashtag-posts-guest');
});

test('hashtag posts', async ({ page, capture, captureStates }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/hashtags/ConcertDiary');
  await page.getByRole('tab', { name: 'Fan posts' }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('hashtag-posts');

  await captureStates('hashtag-posts', ['listPosts'], { emptyText: 'No posts yet' });
});

test('articles', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/discover');
  await pressButton(page, 'All stories');
  await capture('articles');

  await captureStates('articles', ['listArticles'], { emptyText: 'No stories yet' });
});

test('article', async ({ page, capture, captureStates }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/discover');
  await page.getByRole('link', { name: 'lightstick ocean' }).click();
  await expect(page.getByText('Fanchant editors')).toBeVisible();
  await capture('article');
  await scrollToText(page, 'It starts with a color');
  await capture('article-body');
  await scrollToText(page, /^The best moment/);
  await capture('article-end');

  await captureStates('article', ['getArticle']);
});
