import { callApi, createFan, openAsFan, pressButton, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import {
  commentOnPost,
  createPostWithReader,
  getComment,
  scrollToTop,
  sendComment,
} from './support/engagement';
import { failRequests, replyToRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

async function getMostDiscussedItemPath() {
  const { items } = await callApi(null, 'GET', '/feed?artists=twice&artists=bts&kind=news');
  const [item] = items.toSorted((first, second) => second.commentCount - first.commentCount);
  return `/content/${item.id}`;
}

function pressFirstButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

test('share sheet', async ({ page, capture, captureStates }) => {
  await openAsFan(page, await signInThroughApi('fan1'), await getMostDiscussedItemPath());
  await pressButton(page, 'Share');
  await expect(page.getByRole('button', { name: 'Recommend to @nova_jay' })).toBeVisible();
  await capture('share-sheet');

  await captureStates('share-sheet', ['listRecommendationRecipients', 'listConversations'], {
    emptyText: 'once they follow you back',
  });
});

test('comments and the report sheet', async ({ page, capture }) => {
  await openAsFan(page, await createFan(), await getMostDiscussedItemPath());
  const heading = page.getByRole('heading', { name: /comments$/ });
  await scrollToTop(heading);
  await pressFirstButton(page, /^View \d+ repl/);
  await pressFirstButton(page, /^Reply to/);
  await scrollToTop(heading);
  await capture('comments');

  await pressFirstButton(page, /^Options for/);
  await capture('comment-menu');

  await pressButton(page, 'Report comment');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await capture('report-sheet');
});

test('a linked reply under a removed comment, and a failed comment', async ({ page, capture }) => {
  const { author, reader, post } = await createPostWithReader();
  const root = await commentOnPost(author, post, 'Guess the city');
  const replyText =
    'Seoul! 그날 저도 거기 있었어요 앙코르무대에서다같이울었잖아요ㅠㅠㅠㅠㅠㅠ #보라해';
  const reply = await commentOnPost(reader, post, replyText, root.id);
  await callApi(author, 'DELETE', `/comments/${root.id}`);
  await openAsFan(page, author, `/posts/${post.id}?commentId=${reply.id}`);
  await expect(getComment(page, 'Seoul!')).toBeInViewport();
  await capture('comments-linked');

  await failRequests(page, /^\/comments$/);
  await sendComment(page, 'See you at the next one');
  await expect(page.getByText('Check your connection')).toBeVisible();
  await capture('comment-send-failed');
});

for (const [state, interceptRequests, role, name] of [
  ['loading', stallRequests, 'progressbar', 'Loading'],
  ['empty', replyToRequests, 'heading', 'No comments yet'],
  ['failed', failRequests, 'heading', 'Couldn’t load the comments'],
]) {
  test(`comments as a guest: ${state}`, async ({ page, capture }) => {
    await interceptRequests(page, /^\/comments$/);
    await openAsGuest(page, await getMostDiscussedItemPath());
    await expect(page.getByRole('button', { name: 'Sign in to comment' })).toBeVisible();
    await scrollToTop(page.getByRole(role, { name }).last());
    await capture(`comments-${state}`);
  });
}
