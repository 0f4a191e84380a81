import { callApi, createFan, openAsFan, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { commentOnPost, createPostWithReader, getComment, sendComment } from './support/engagement';
import { failRequests, replyToRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

async function getMostDiscussedItemPath() {
  const { items } = await callApi(null, 'GET', '/feed?artists=twice&artists=bts&kind=news');
  const [item] = items.toSorted((first, second) => second.commentCount - first.commentCount);
  return `/content/${item.id}`;
}

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

test('comments, share sheet and report sheet', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), await getMostDiscussedItemPath());
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByRole('button', { name: 'Recommend to @nova_jay' })).toBeVisible();
  await capture('share-sheet');

  await page.getByRole('button', { name: 'Close' }).click();
  await page
    .getByRole('button', { name: /^View \d+ repl/ })
    .first()
    .click();
  await page
    .getByRole('button', { name: /^Reply to/ })
    .first()
    .click();
  await scrollToTop(page.getByRole('heading', { name: /comments$/ }));
  await capture('comments');

  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await capture('comment-menu');

  await page.getByRole('button', { name: 'Report comment' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await capture('report-sheet');
});

test('a linked reply under a removed comment, and a failed comment', async ({ page, capture }) => {
  const { author, reader, post } = await createPostWithReader();
  const root = await commentOnPost(author, post, 'Guess the city');
  const reply = await commentOnPost(reader, post, 'Seoul! 그날 저도 거기 있었어요', root.id);
  await callApi(author, 'DELETE', `/comments/${root.id}`);
  await openAsFan(page, author, `/posts/${post.id}?commentId=${reply.id}`);
  await expect(getComment(page, 'Seoul!')).toBeInViewport();
  await capture('comments-linked');

  await failRequests(page, /^\/comments$/);
  await sendComment(page, 'See you at the next one');
  await expect(page.getByText('Check your connection')).toBeVisible();
  await capture('comment-send-failed');
});

for (const [state, interceptRequests, expectedName] of [
  ['loading', stallRequests, 'Loading'],
  ['empty', replyToRequests, 'No comments yet'],
  ['failed', failRequests, 'Couldn’t load the comments'],
]) {
  test(`comments as a guest: ${state}`, async ({ page, capture }) => {
    await interceptRequests(page, /^\/comments$/);
    await openAsGuest(page, await getMostDiscussedItemPath());
    await expect(page.getByRole('button', { name: 'Sign in to comment' })).toBeVisible();
    const options = { name: expectedName };
    await scrollToTop(
      page.getByRole('heading', options).or(page.getByRole('progressbar', options)).last(),
    );
    await capture(`comments-${state}`);
  });
}

test('notifications', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/notifications');
  await expect(page.getByText('liked your post')).toBeVisible();
  await capture('notifications');

  await page.context().setOffline(true);
  await capture('notifications-offline');
});

test('notifications without items, while loading and after a failure', async ({
  page,
  capture,
}) => {
  await openAsFan(page, await createFan(), '/notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await capture('notifications-empty');

  await stallRequests(page, /^\/notifications$/);
  await page.getByRole('tab', { name: 'Likes' }).click();
  await capture('notifications-loading');

  await failRequests(page, /^\/notifications$/);
  await page.getByRole('tab', { name: 'Replies' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('notifications-failed');
});

test('notifications as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/notifications');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('notifications-guest');
});
