import { callApi, pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import { scrollToTop } from './support/engagement';
import { openAsGuest } from './support/storage';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

test('a story with several sources', async ({ page, capture, captureStates }) => {
  const { items } = await callApi(null, 'GET', '/feed?artists=bts&kind=news');
  const { id } = items.find(item => item.additionalSourceCount > 0);
  // The guest follows another artist, so no feed holds a copy that would replace the skeleton.
  await openAsGuest(page, `/content/${id}`, ['iu']);
  await pressButton(page, 'More options');
  await capture('content-detail-menu');

  await pressButton(page, 'Close');
  await scrollToTop(page.getByRole('heading', { name: /^Covered by/ }));
  await capture('content-detail-coverage');

  await captureStates('content-detail', ['getContentItem']);
});

test('an item with an editor’s note', async ({ page, capture }) => {
  const { items } = await callApi(null, 'GET', '/trending');
  await openAsGuest(page, `/content/${items.find(item => item.editorNote).id}`);
  await page.getByText('Editor’s note').scrollIntoViewIfNeeded();
  await capture('content-detail-note');
});

test('an item that does not exist', async ({ page, capture }) => {
  await openAsGuest(page, `/content/${UNKNOWN_ID}`);
  await expect(page.getByText('No longer available')).toBeVisible();
  await capture('content-detail-not-found');
});
