import { callApi, createFan, openAsFan, pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import { pickSampleMedia } from './support/media';
import { stallRequests } from './support/network';
import {
  composePhotoPost,
  createLongTextFan,
  createNetworkControl,
  createPost,
} from './support/posts';
import { openAsGuest } from './support/storage';

const CAPTION = 'Third floor, last row, and still the best view of my life #보라해';

test('community', async ({ page, capture, captureStates }) => {
  const artistIds = ['bts', 'seventeen', 'stray-kids'];
  await openAsFan(page, await createFan({ artistIds }), '/community');
  await expect(page.getByText('Suggested fans')).toBeVisible();
  await capture('community-suggested-fans');

  for (const name of ['Stray Kids', 'SEVENTEEN', 'BTS']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('article').first()).toBeVisible();
    await capture(`community-${name.toLowerCase().replace(' ', '-')}`);
  }

  await captureStates('community', ['listPosts'], { emptyText: 'No posts yet' });
});

test('a post with long text', async ({ page, capture }) => {
  const [fan, author] = await Promise.all([createFan(), createLongTextFan()]);
  await callApi(fan, 'POST', '/follows', { userId: author.id });
  await openAsFan(page, fan, '/community');
  await expect(page.getByRole('article')).toBeVisible();
  await capture('community-long-text');

  await pressButton(page, 'Post options');
  await expect(page.getByRole('button', { name: 'Report post' })).toBeInViewport();
  await capture('post-options');
});

for (const [name, path] of [
  ['community', '/community'],
  ['post-detail', '/posts/00000000-0000-4000-8000-000000000000'],
]) {
  test(`${name} as a guest`, async ({ page, capture }) => {
    await openAsGuest(page, path);
    await expect(page.getByRole('button', { name: 'Sign in' }).last()).toBeVisible();
    await capture(`${name}-guest`);
  });
}

test('composer and upload', async ({ page, capture }) => {
  await openAsFan(page, await createFan(), '/community');
  await composePhotoPost(page, CAPTION);
  await capture('composer-photos');

  const setNetwork = await createNetworkControl(page);
  await setNetwork('slow');
  await pressButton(page, 'Post');
  await expect(page.getByText('1 of 3 photos sent')).toBeVisible();
  await stallRequests(page, /\/confirm$/);
  await capture('community-uploading');

  await setNetwork('offline');
  await expect(page.getByText('Upload stopped')).toBeVisible();
  await capture('community-upload-stopped-offline');

  await page.route('**/confirm', route =>
    route.fulfill({ status: 422, json: { code: 'unsupported_media', message: '' } }),
  );
  await setNetwork('normal');
  await pressButton(page, 'Retry');
  await expect(page.getByText('That file is damaged')).toBeVisible();
  await capture('community-upload-rejected');
});

test('composer when empty, with a video, offline and invalid', async ({ page, capture }) => {
  await openAsFan(page, await createFan(), '/community');
  await pressButton(page, 'Create post');
  await capture('composer-empty');

  await pickSampleMedia(page.getByRole('button', { name: 'Add a video' }), 'stage_2.mp4');
  await expect(page.locator('video')).toBeVisible();
  await capture('composer-video');

  await page.context().setOffline(true);
  await capture('composer-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Post');
  await capture('composer-invalid');
});

test('composer without photo access, then signed out', async ({ page, capture }) => {
  const fan = await createFan();
  await openAsFan(page, fan, '/community');
  await pressButton(page, 'Create post');
  await page.evaluate(() => globalThis.previewControls.denyPhotoAccess());
  await page.getByRole('button', { name: 'Add photos' }).click();
  await expect(page.getByText('Allow photo access in Settings')).toBeVisible();
  await capture('composer-access-denied');

  await callApi(fan, 'DELETE', '/auth/session');
  await pressButton(page, 'Close');
  await expect(page.getByText('Sign in to post')).toBeVisible();
  await capture('composer-guest');
});

test('post detail', async ({ page, capture, captureStates }) => {
  const fan = await createFan();
  const { items } = await callApi(fan, 'GET', `/posts?hashtag=${encodeURIComponent('보라해')}`);
  await openAsFan(page, fan, `/posts/${items.at(-1).id}`);
  await expect(page.getByText('1 / 3')).toBeVisible();
  await capture('post-detail');

  await page.getByRole('button', { name: 'View photo 2 of 3' }).click();
  await capture('post-viewer');

  await pressButton(page, /^Close/);
  await captureStates('post-detail', ['getPost']);
});

test('a removed post', async ({ page, capture }) => {
  const fan = await createFan();
  const { id } = await createPost(fan, { artistIds: ['itzy'] });
  await callApi(fan, 'DELETE', `/posts/${id}`);
  await openAsFan(page, fan, `/posts/${id}`);
  await expect(page.getByText('Post removed')).toBeVisible();
  await capture('post-detail-removed');
});
