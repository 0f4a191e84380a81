import { callApi, createFan, openAsFan } from './support/accounts';
import { expect, test } from './support/capture';
import { pickSampleMedia } from './support/media';
import { failRequests, replyToRequests, stallRequests } from './support/network';
import { composePhotoPost, createNetworkControl, createPost } from './support/posts';
import { openAsGuest } from './support/storage';

const POSTS_PATH = /^\/posts/;
const CAPTION = 'Third floor, last row, and still the best view of my life #보라해';

test('community', async ({ page, capture }) => {
  const artistIds = ['bts', 'seventeen', 'stray-kids'];
  await openAsFan(page, await createFan({ artistIds }), '/community');
  await expect(page.getByText('Suggested fans')).toBeVisible();
  await capture('community-suggested-fans');

  for (const name of ['BTS', 'SEVENTEEN', 'Stray Kids']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('article').first()).toBeVisible();
    await capture(`community-${name.toLowerCase().replace(' ', '-')}`);
  }

  await page.getByRole('button', { name: 'Post options' }).first().click();
  await expect(page.getByRole('button', { name: 'Report post' })).toBeInViewport();
  await capture('post-options');
});

for (const [name, path] of [
  ['community', '/community'],
  ['post-detail', '/posts/00000000-0000-4000-8000-000000000000'],
]) {
  test(`${name} while loading, then after a failure`, async ({ page, capture }) => {
    await stallRequests(page, POSTS_PATH);
    await openAsFan(page, await createFan(), path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(`${name}-loading`);

    await failRequests(page, POSTS_PATH);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture(`${name}-failed`);
  });

  test(`${name} as a guest`, async ({ page, capture }) => {
    await openAsGuest(page, path);
    await expect(page.getByRole('button', { name: 'Sign in' }).last()).toBeVisible();
    await capture(`${name}-guest`);
  });
}

test('community without posts', async ({ page, capture }) => {
  await replyToRequests(page, POSTS_PATH);
  await openAsFan(page, await createFan(), '/community');
  await page.getByRole('tab', { name: 'BTS' }).click();
  await expect(page.getByText('No posts yet')).toBeVisible();
  await capture('community-empty');
});

test('composer and upload', async ({ page, capture }) => {
  await openAsFan(page, await createFan());
  await composePhotoPost(page, CAPTION);
  await capture('composer-photos');

  const setNetwork = await createNetworkControl(page);
  await setNetwork('slow');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByText('1 of 3 photos sent')).toBeVisible();
  await stallRequests(page, /\/confirm$/);
  await capture('community-uploading');

  await setNetwork('offline');
  await expect(page.getByText('Upload stopped')).toBeVisible();
  await capture('community-upload-stopped-offline');
});

test('composer when empty, with a video, offline and invalid', async ({ page, capture }) => {
  await openAsFan(page, await createFan());
  await page.getByRole('button', { name: 'Create post' }).click();
  await capture('composer-empty');

  await pickSampleMedia(page.getByRole('button', { name: 'Add a video' }), 'stage_2.mp4');
  await expect(page.locator('video')).toBeVisible();
  await capture('composer-video');

  await page.context().setOffline(true);
  await capture('composer-offline');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await capture('composer-invalid');
});

test('a rejected upload', async ({ page, capture }) => {
  await page.route('**/confirm', route =>
    route.fulfill({ status: 422, json: { code: 'unsupported_media', message: '' } }),
  );
  await openAsFan(page, await createFan());
  await composePhotoPost(page, CAPTION);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
  await capture('community-upload-rejected');
});

test('post detail', async ({ page, capture }) => {
  const fan = await createFan();
  const { items } = await callApi(fan, 'GET', `/posts?hashtag=${encodeURIComponent('보라해')}`);
  await openAsFan(page, fan, `/posts/${items.at(-1).id}`);
  await expect(page.getByText('1 / 3')).toBeVisible();
  await capture('post-detail');

  await page.getByRole('button', { name: 'View photo 2 of 3' }).scrollIntoViewIfNeeded();
  await capture('post-detail-second-photo');

  await page.context().setOffline(true);
  await capture('post-detail-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'View photo 2 of 3' }).click();
  await capture('post-viewer');
});

test('a removed post', async ({ page, capture }) => {
  const fan = await createFan();
  const { id } = await createPost(fan, { artistIds: ['itzy'] });
  await callApi(fan, 'DELETE', `/posts/${id}`);
  await openAsFan(page, fan, `/posts/${id}`);
  await expect(page.getByText('Post removed')).toBeVisible();
  await capture('post-detail-removed');
});
