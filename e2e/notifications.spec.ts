import { openAsFan } from './support/accounts';
import { commentOnPost, createPostWithReader, getComment, likePost } from './support/engagement';
import { stallRequests } from './support/network';
import { expect, test } from './support/test';

/** The fake PushService logs what a phone would display. */
function recordPushLog(page) {
  const lines = [];
  page.on('console', message => {
    if (message.text().startsWith('[push]')) lines.push(message.text());
  });
  return lines;
}

test('a reply notification opens the post at that reply', async ({ page }) => {
  const { author, reader, post } = await createPostWithReader();
  const root = await commentOnPost(reader, post, 'Which night was this?');
  await commentOnPost(author, post, 'The second one', root.id);
  await openAsFan(page, reader, '/notifications');

  await page.getByText('replied to your comment').click();

  await expect(getComment(page, 'The second one')).toBeInViewport();
});

test('Mark all read clears the unread state', async ({ page }) => {
  const { author, reader, post } = await createPostWithReader();
  await likePost(reader, post);
  await openAsFan(page, author, '/notifications');
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(1);

  await page.getByRole('button', { name: 'Mark all read' }).click();

  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});

test('a tapped push notification opens its path', async ({ page }) => {
  const { author, post } = await createPostWithReader();
  await openAsFan(page, author);
  await expect(page.getByRole('button', { name: 'Notifications' })).toBeVisible();

  await page.evaluate(path => globalThis.tapTestNotification({ path }), `/posts/${post.id}`);

  await expect(page.getByText('No comments yet')).toBeVisible();
});

test('the next account on a phone gets none of the earlier one’s notifications', async ({
  page,
}) => {
  const { author, reader, post } = await createPostWithReader();
  const pushLog = recordPushLog(page);
  await likePost(reader, post);
  await openAsFan(page, author, '/notifications');
  await expect(page.getByText(reader.handle)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByText('Settings').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  // Without a response, the list can show only what is cached.
  await stallRequests(page, /^\/notifications$/);

  await page.getByRole('button', { name: 'Notifications' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: '@nova_jay' }).click();
  await commentOnPost(reader, post, 'Only for the author');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText(reader.handle)).toHaveCount(0);
  expect(pushLog).toEqual(['[push] unregistered']);
});
