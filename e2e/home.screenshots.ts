import { expect, test } from './support/capture';
import { stallRequests } from './support/network';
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

test('home states', async ({ page, captureStates }) => {
  await openAsGuest(page);
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureStates('home', ['getFeed'], { emptyText: 'Nothing here yet' });
});
