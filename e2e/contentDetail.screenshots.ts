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

test('a video that cannot play', async ({ page, capture, pageErrors }) => {
  const { items } = await callApi(null, 'GET', '/feed?artists=twice&artists=bts&kind=video');
  const { id, mediaUrl } = items.find(item => item.mediaUrl);
  await page.route(mediaUrl, route => route.abort());
  await openAsGuest(page, `/content/${id}`);
  await page.getByRole('button', { name: /^Play / }).click();
  await expect(page.getByText('This can’t play here')).toBeVisible();
  await capture('content-detail-playback-failed');

  // expo-video's web player does not handle the rejection of play().
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('no supported source')]);
});

test('an item that does not exist', async ({ page, capture }) => {
  await openAsGuest(page, `/content/${UNKNOWN_ID}`);
  await expect(page.getByText('No longer available')).toBeVisible();
  await capture('content-detail-not-found');
});
