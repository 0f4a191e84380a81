import { callApi, createFan, openAsFan, pressButton } from './support/accounts';
import { pickSampleMedia } from './support/media';
import { composePhotoPost, createNetworkControl, createPost } from './support/posts';
import { expect, test } from './support/test';

const getPostButton = page => page.getByRole('button', { name: 'Post', exact: true });
const getPostCard = (page, fan) => page.getByRole('article').filter({ hasText: `@${fan.handle}` });

async function listOwnPosts(fan) {
  return (await callApi(fan, 'GET', `/posts?authorId=${fan.id}`)).items;
}

/** Opens Following as a new fan who follows only author. */
async function openPostsOf(page, author) {
  const fan = await createFan();
  await callApi(fan, 'POST', '/follows', { userId: author.id });
  await openAsFan(page, fan, '/community');
}

test('acceptance 3: a post of three images is live in Community and on the Profile', async ({
  page,
}) => {
  const fan = await createFan();
  await openAsFan(page, fan);
  await composePhotoPost(page, 'Best view of my life');

  await getPostButton(page).click();

  await expect(getPostCard(page, fan).getByRole('link', { name: /^Photo/ })).toHaveCount(3);
  await getPostCard(page, fan).getByText(`@${fan.handle}`).click();
  await expect(page.getByLabel(/Best view of my life/)).toBeVisible();
  expect(await listOwnPosts(fan)).toMatchObject([{ status: 'live', artistIds: ['bts'] }]);
});

test('acceptance 4: an upload fails without the network, and Retry makes it live', async ({
  page,
}) => {
  const fan = await createFan();
  await openAsFan(page, fan);
  await composePhotoPost(page, 'Posted from the stadium');
  const setNetwork = await createNetworkControl(page);
  await setNetwork('slow');
  const creation = page.waitForResponse(
    response => response.url().endsWith('/posts') && response.status() === 201,
  );
  await getPostButton(page).click();
  const { id } = await (await creation).json();
  const getStatus = async () => (await callApi(fan, 'GET', `/posts/${id}`)).status;
  await expect(page.getByText('1 of 3 photos sent')).toBeVisible();

  await setNetwork('offline');

  await expect(page.getByText('Upload stopped')).toBeVisible();
  await setNetwork('normal');
  await expect.poll(getStatus).toBe('failed');
  const putRequests = [];
  page.on('request', request => request.method() === 'PUT' && putRequests.push(request));

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getPostCard(page, fan)).toBeVisible();
  expect(await getStatus()).toBe('live');
  expect(putRequests).toHaveLength(2);
});

test('a draft survives a restart', async ({ page }) => {
  const fan = await createFan();
  await openAsFan(page, fan);
  await composePhotoPost(page, 'Written before the restart');

  await page.goto('/');
  await page.getByRole('button', { name: 'Create post' }).click();
  await getPostButton(page).click();

  await expect(getPostCard(page, fan)).toContainText('Written before the restart');
});

test('an upload resumes after a restart', async ({ page }) => {
  const fan = await createFan();
  await openAsFan(page, fan);
  await composePhotoPost(page, 'Interrupted by a restart');
  await page.route('**/dev/storage/uploads/*', () => {}, { times: 1 });
  const stalledPut = page.waitForRequest(request => request.method() === 'PUT');
  await getPostButton(page).click();
  await stalledPut;

  await page.goto('/');

  await expect.poll(() => listOwnPosts(fan)).toHaveLength(1);
});

test('a picked video is posted and plays inline', async ({ page }) => {
  const fan = await createFan();
  await openAsFan(page, fan);
  await page.getByRole('button', { name: 'Create post' }).click();
  await pickSampleMedia(page.getByRole('button', { name: 'Add a video' }), 'stage_2.mp4');
  await expect(page.getByRole('button', { name: 'Remove video' })).toBeVisible();
  await page.getByRole('button', { name: 'Tag BTS' }).click();
  await getPostButton(page).click();

  await getPostCard(page, fan).getByRole('button', { name: 'Play video' }).click();

  const video = getPostCard(page, fan).locator('video');
  await expect.poll(() => video.evaluate(element => element.currentTime)).toBeGreaterThan(0);
});

test('a video stops when it scrolls off the screen', async ({ page }) => {
  const author = await createFan();
  for (const fileName of ['solo_1.jpg', 'solo_2.jpg', 'stage_1.mp4']) {
    await createPost(author, { fileNames: [fileName] });
  }
  await openPostsOf(page, author);
  await page.getByRole('button', { name: 'Play video' }).click();
  await page.locator('video').hover();

  await page.mouse.wheel(0, 450);

  await expect(page.locator('video')).toHaveCount(0);
});

test('a tapped photo opens Post Detail at that photo', async ({ page }) => {
  const author = await createFan();
  await createPost(author, { fileNames: ['solo_1.jpg', 'crowd_1.jpg', 'city_1.jpg'] });
  await openPostsOf(page, author);

  await page.getByRole('link', { name: 'Photo 3 of 3' }).click();

  const lastPage = page.getByRole('button', { name: 'View photo 3 of 3 full screen' });
  await expect(lastPage).toBeInViewport({ ratio: 0.9 });
});

test('the author deletes a post, and its link then reads "Post removed"', async ({ page }) => {
  const fan = await createFan();
  await openAsFan(page, fan, `/posts/${(await createPost(fan)).id}`);

  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: 'Delete post' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Post removed')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Post removed')).toBeVisible();
});

test('the picker opens a tab for an artist whom the fan does not follow', async ({ page }) => {
  const fan = await createFan();
  await createPost(fan, { artistIds: ['itzy'] });
  await openAsFan(page, fan, '/community');

  await page.getByRole('button', { name: 'More artists' }).click();
  await page.getByRole('searchbox').fill('ITZY');
  await page.getByRole('checkbox', { name: 'ITZY' }).click();

  await expect(page.getByRole('tab', { name: 'ITZY', selected: true })).toBeVisible();
  await expect(getPostCard(page, fan)).toBeVisible();
});

test('Following shows the posts of a fan who was followed on another screen', async ({ page }) => {
  // Suggestions rank by artists in common.
  const artistIds = ['itzy', 'ive', 'iu', 'ateez'];
  const [fan, author] = await Promise.all([createFan({ artistIds }), createFan({ artistIds })]);
  await createPost(author);
  await openAsFan(page, fan, '/community');
  await page.getByRole('link', { name: author.handle }).click();
  await expect(page.getByRole('tab', { name: 'Liked' })).toBeVisible();
  const followResponse = page.waitForResponse(/\/follows$/);
  await pressButton(page, `Follow @${author.handle}`);
  await followResponse;

  await pressButton(page, 'Back');

  await expect(getPostCard(page, author)).toBeVisible();
});
