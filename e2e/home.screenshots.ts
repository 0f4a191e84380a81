import { expect, test } from './support/capture';
import { failRequests, replyToRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

test('onboarding', async ({ page, capture }) => {
  await page.goto('/');
  await page.getByRole('checkbox').first().click();
  await capture('onboarding');

  await page.getByRole('searchbox').fill('zzzz');
  await capture('onboarding-no-match');
});

test('onboarding while loading', async ({ page, capture }) => {
  await stallRequests(page, /^\/artists$/);
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('onboarding-loading');
});

for (const filter of ['All', 'News', 'Photos', 'GIFs', 'Videos', 'Music']) {
  test(`home and detail: ${filter}`, async ({ page, capture }) => {
    await openAsGuest(page);
    await page.getByRole('tab', { name: filter }).click();
    await expect(page.getByRole('article').nth(1)).toBeVisible();
    await capture(`home-${filter.toLowerCase()}`);

    await page.getByRole('article').getByRole('link').first().click();
    await capture(`content-detail-${filter.toLowerCase()}`);
  });
}

test('home while loading', async ({ page, capture }) => {
  await stallRequests(page, /^\/feed$/);
  await openAsGuest(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('home-loading');
});

test('home without items', async ({ page, capture }) => {
  await replyToRequests(page, /^\/feed$/);
  await openAsGuest(page);
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await capture('home-empty');
});

test('home after a failure', async ({ page, capture }) => {
  await failRequests(page, /^\/feed$/);
  await openAsGuest(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('home-failed');
});

test('home while offline', async ({ page, capture }) => {
  await openAsGuest(page);
  await expect(page.getByRole('article').first()).toBeVisible();
  await page.context().setOffline(true);
  await capture('home-offline');
});
