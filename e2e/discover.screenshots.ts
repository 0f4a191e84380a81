import { callApi, openAsFan, signInThroughApi, pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import { scrollToText } from './support/discover';
import { openEditorTool } from './support/editor';
import { failRequests, replyToRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

const DISCOVER_PATHS = /^\/(articles|giveaways|trending|hashtags)/;
const REQUEST_STATES = [
  { name: 'loading', intercept: stallRequests, role: 'progressbar', text: 'Loading' },
  { name: 'empty', intercept: replyToRequests, role: 'heading', text: /on its way|yet$/ },
  { name: 'failed', intercept: failRequests, role: 'button', text: 'Retry' },
];

test('featured and trending', async ({ page, capture }) => {
  await openAsGuest(page, '/discover');
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('featured');
  await scrollToText(page, 'Giveaways');
  await capture('featured-giveaways');
  await page.reload();
  await page.getByRole('tab', { name: 'Trending' }).click();
  await expect(page.getByLabel('Number 2', { exact: true })).toBeVisible();
  await capture('trending');
  await page.context().setOffline(true);
  await capture('trending-offline');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 600);
  await capture('trending-rows');
});

for (const { name, intercept, role, text } of REQUEST_STATES) {
  test(`featured, trending and hashtag results: ${name}`, async ({ page, capture }) => {
    const indicator = page.getByRole(role, { name: text });
    await intercept(page, DISCOVER_PATHS);
    await openAsGuest(page, '/discover');
    await expect(indicator).toBeVisible();
    await capture(`featured-${name}`);
    await page.getByRole('tab', { name: 'Trending' }).click();
    await expect(indicator).toBeVisible();
    await capture(`trending-${name}`);
    await page.goto('/hashtags/comeback');
    await expect(indicator).toBeVisible();
    await capture(`hashtag-${name}`);
  });
}

test('hashtag results as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/hashtags/twice');
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('hashtag');
  await page.getByRole('tab', { name: 'Fan posts' }).click();
  await capture('hashtag-posts-guest');
});

test('hashtag posts', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/hashtags/ConcertDiary');
  await page.getByRole('tab', { name: 'Fan posts' }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('hashtag-posts');
});

test('articles', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/discover');
  await pressButton(page, 'All stories');
  await capture('articles');
  await page.getByRole('link', { name: 'lightstick ocean' }).click();
  await expect(page.getByText('Fanchant editors')).toBeVisible();
  await capture('article');
  await scrollToText(page, 'It starts with a color');
  await capture('article-body');
  await scrollToText(page, /^The best moment/);
  await capture('article-end');
});

test('article while loading', async ({ page, capture }) => {
  const { items } = await callApi(null, 'GET', '/articles');
  await stallRequests(page, DISCOVER_PATHS);
  await openAsGuest(page, `/articles/${items[0].id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('article-loading');
});

test('editor articles', async ({ page, capture }) => {
  await openEditorTool(page, 'Articles');
  await expect(page.getByText('Scheduled')).toBeVisible();
  await capture('editor-articles');
  await pressButton(page, /packing list/);
  await expect(page.getByLabel('Title')).toBeVisible();
  await capture('editor-article-form');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await capture('editor-article-preview');
});

test('editor trending notes', async ({ page, capture }) => {
  await openEditorTool(page, 'Trending notes');
  await expect(page.getByText('No. 1', { exact: true })).toBeVisible();
  await capture('editor-trending-notes');
  await pressButton(page, /No\. 1\b/);
  await capture('editor-trending-note-form');
});
