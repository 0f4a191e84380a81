import { callApi, followEachOther, openAsFan } from './support/accounts';
import { API_URL } from './support/addresses';
import { commentOnPost, createPostWithReader, getComment, sendComment } from './support/engagement';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

test('acceptance 12: Like prompts a guest to sign in and creates no like', async ({ page }) => {
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await openAsGuest(page);

  await page
    .getByRole('button', { name: /^Like,/ })
    .first()
    .click();

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  expect(requestedUrls).not.toContain(`${API_URL}/likes`);
});

test('acceptance 5: a like notifies the author, and an unlike drops the count', async ({
  page,
  otherPage,
}) => {
  const { author, reader, post } = await createPostWithReader();
  await Promise.all([openAsFan(page, author), openAsFan(otherPage, reader, `/posts/${post.id}`)]);

  await otherPage.getByRole('button', { name: 'Like, 0 likes' }).click();

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('link', { name: `@${reader.handle} liked your post` }).click();
  await expect(page.getByRole('button', { name: 'Like, 1 like' })).toBeVisible();

  await otherPage.getByRole('button', { name: 'Unlike, 1 like' }).click();

  await expect(otherPage.getByRole('button', { name: 'Like, 0 likes' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Like, 0 likes' })).toBeVisible();
});

test('the comment count scrolls a guest to the comments', async ({ page }) => {
  const { items } = await callApi(null, 'GET', '/feed?artists=twice&kind=photo');
  await openAsGuest(page, `/content/${items.find(item => item.commentCount > 1).id}`);
  await page
    .getByTestId(/^comment-/)
    .first()
    .waitFor();

  await page.getByRole('button', { name: /^\d+ comments$/ }).click();

  await expect(page.getByTestId(/^comment-/).first()).toBeInViewport({ ratio: 1 });
});

test('a deleted comment leaves a placeholder above its reply', async ({ page }) => {
  const { reader, post } = await createPostWithReader();
  await openAsFan(page, reader, `/posts/${post.id}`);
  await sendComment(page, 'Which night was this?');
  await page.getByRole('button', { name: /^Reply to/ }).click();
  await sendComment(page, 'Found it, the second');

  await getComment(page, 'Which night')
    .getByRole('button', { name: /^Options/ })
    .click();
  await page.getByRole('button', { name: 'Delete comment' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Comment removed')).toBeVisible();
  await expect(getComment(page, 'Found it')).toBeVisible();
  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
});

test('a comment that is sent again after a lost response is stored once', async ({ page }) => {
  const { reader, post } = await createPostWithReader();
  const loseResponse = route => route.fetch().then(() => route.abort());
  await page.route(`${API_URL}/comments`, loseResponse, { times: 1 });
  await openAsFan(page, reader, `/posts/${post.id}`);
  await sendComment(page, 'What a view');
  await expect(page.getByText('Check your connection and try again.')).toBeVisible();

  await page.getByRole('button', { name: 'Send comment' }).click();

  await expect(getComment(page, 'What a view')).toContainText('now');
  expect(await callApi(reader, 'GET', `/posts/${post.id}`)).toMatchObject({ commentCount: 1 });
});

test('a long thread loads page by page', async ({ page }) => {
  const { author, reader, post } = await createPostWithReader();
  const root = await commentOnPost(author, post, 'Roll call');
  for (let index = 0; index < 23; index++) {
    await commentOnPost(reader, post, `Seat ${index}`, root.id);
  }
  await openAsFan(page, author, `/posts/${post.id}`);

  await page.getByRole('button', { name: 'View 23 replies' }).click();
  await page.getByRole('button', { name: 'View 3 more replies' }).click();

  await expect(getComment(page, 'Seat')).toHaveCount(23);
});

test('a recommendation from the share sheet notifies a mutual follow', async ({ page }) => {
  const { author, reader, post } = await createPostWithReader();
  await followEachOther(author, reader);
  await openAsFan(page, author, `/posts/${post.id}`);

  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: `Recommend to @${reader.handle}` }).click();

  await expect
    .poll(() => callApi(reader, 'GET', '/notifications?type=recommend'))
    .toMatchObject({ items: [{ actorId: author.id, targetId: post.id }] });
});

test('a fan reports a comment from its menu', async ({ page }) => {
  const { author, reader, post } = await createPostWithReader();
  await commentOnPost(reader, post, 'Cheap tickets here');
  await openAsFan(page, author, `/posts/${post.id}`);

  await getComment(page, 'Cheap tickets')
    .getByRole('button', { name: /^Options/ })
    .click();
  await page.getByRole('button', { name: 'Report comment' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Report sent')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
