import { callApi, pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import { LONG_CONTENT_ITEM_FIELDS } from './support/longText';
import { failRequests, replyToRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

function getFirstHeadline(page) {
  return page.getByRole('article').getByRole('link').first();
}

test('home and its sheets', async ({ page, capture }) => {
  await openAsGuest(page);
  await expect(page.getByRole('button', { name: /While you were away/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share countdown' })).toBeVisible();
  await expect(getFirstHeadline(page)).toBeVisible();
  await capture('home-all');

  await page.context().setOffline(true);
  await capture('home-offline');
  await page.context().setOffline(false);

  await pressButton(page, 'Share countdown');
  await capture('share-card-countdown');

  await pressButton(page, 'Close');
  await getFirstHeadline(page).click({ delay: 1_500 });
  await capture('mute-source');
});

test('the card and the detail of each media kind', async ({ page, capture }) => {
  await openAsGuest(page);

  for (const filter of ['News', 'Photos', 'GIFs', 'Videos', 'Music']) {
    const response = page.waitForResponse(/\/feed\?.*kind=/);
    await page.getByRole('tab', { name: filter }).click();
    await response;
    await capture(`home-${filter.toLowerCase()}`);

    // click() would scroll the feed, which hides the filters.
    await getFirstHeadline(page).dispatchEvent('click');
    await capture(`content-detail-${filter.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
});

test('cards with long text', async ({ page, capture }) => {
  const { items } = await callApi(null, 'GET', '/feed?artists=twice&kind=news');
  const [first, second] = items.map(item => ({ ...item, ...LONG_CONTENT_ITEM_FIELDS }));
  const longItems = [first, { ...second, thumbUrl: null }];
  await replyToRequests(page, /^\/feed$/, { items: longItems, nextCursor: null });
  await openAsGuest(page);
  await page.getByRole('tab', { name: 'News' }).click();
  await capture('home-long-text');

  await failRequests(page, /^\/feed$/);
  await page.getByRole('tab', { name: 'Popular' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('home-failed-with-saved-items');

  await page.getByRole('tab', { name: 'News' }).click();
  await page.getByRole('button', { name: 'Follow more artists' }).scrollIntoViewIfNeeded();
  await capture('home-end');
});

// Each state needs its own app start, because Home shows the stored items of any earlier load.
for (const [state, interceptRequests, role, name] of [
  ['loading', stallRequests, 'progressbar', 'Loading'],
  ['empty', replyToRequests, 'heading', 'Nothing here yet'],
  ['failed', failRequests, 'button', 'Retry'],
]) {
  test(`home: ${state}`, async ({ page, capture }) => {
    await interceptRequests(page, /^\/feed$/);
    await stallRequests(page, /^\/(digest|events)$/);
    await openAsGuest(page);
    await expect(page.getByRole(role, { name })).toBeVisible();
    await capture(`home-${state}`);
  });
}
