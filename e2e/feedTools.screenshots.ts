import { createFan, openAsFan, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { failRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

test('digest', async ({ page, capture }) => {
  await openAsGuest(page);
  const banner = page.getByRole('button', { name: /While you were away/ });
  await expect(banner).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share countdown' })).toBeVisible();
  await capture('home-highlights');

  await banner.click();
  await capture('digest');

  await page.getByRole('button', { name: 'Back to my feed' }).scrollIntoViewIfNeeded();
  await capture('digest-end');
});

test('feed controls', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'));
  await page.getByRole('button', { name: 'Feed controls' }).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture('feed-controls');

  await page.context().setOffline(true);
  await capture('feed-controls-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Mute a word' }).click();
  await page.getByRole('button', { name: 'Mute', exact: true }).click();
  await capture('mute-word-invalid');
});

test('feed controls after a failure', async ({ page, capture }) => {
  await failRequests(page, /^\/feed-controls$/);
  await openAsFan(page, await signInThroughApi('fan1'));
  await page.getByRole('button', { name: 'Feed controls' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('feed-controls-failed');
});

test('feed controls as a guest', async ({ page, capture }) => {
  await openAsGuest(page);
  await page.getByRole('button', { name: 'Feed controls' }).click();
  await capture('feed-controls-guest');
});

test('mute source sheet', async ({ page, capture }) => {
  await openAsGuest(page);
  await page.getByRole('article').getByRole('link').first().click({ delay: 1_500 });
  await capture('mute-source');
});

test('countdown share card', async ({ page, capture }) => {
  await openAsGuest(page);
  await page.getByRole('button', { name: 'Share countdown' }).click();
  await capture('share-card-countdown');
});

test('saved', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/saved');
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('saved');

  await page.getByRole('button', { name: 'Share', exact: true }).nth(1).click();
  await page.getByRole('button', { name: 'Share as image' }).click();
  await capture('share-card-post');
});

test('saved while loading', async ({ page, capture }) => {
  await stallRequests(page, /^\/bookmarks$/);
  await openAsFan(page, await signInThroughApi('fan1'), '/saved');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('saved-loading');
});

test('saved without bookmarks', async ({ page, capture }) => {
  await openAsFan(page, await createFan(), '/saved');
  await expect(page.getByText('Nothing saved here')).toBeVisible();
  await capture('saved-empty');
});

test('saved after a failure', async ({ page, capture }) => {
  await failRequests(page, /^\/bookmarks$/);
  await openAsFan(page, await signInThroughApi('fan1'), '/saved');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('saved-failed');
});

test('saved as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/saved');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('saved-guest');
});
