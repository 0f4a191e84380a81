import { createFan, openAsFan, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { commentOnPost, likePost } from './support/engagement';
import { createPost } from './support/posts';
import { openAsGuest } from './support/storage';

test('notifications', async ({ page, capture, captureStates }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/notifications');
  await expect(page.getByText('liked your post').first()).toBeVisible();
  await capture('notifications');
  await captureStates('notifications', ['listNotifications'], {
    emptyText: 'No notifications yet',
  });
});

test('long notifications, then an empty filter', async ({ page, capture }) => {
  const [author, reader] = await Promise.all([
    createFan(),
    createFan({ handlePrefix: 'moonwalk_army' }),
  ]);
  const post = await createPost(author);
  await likePost(reader, post);
  await commentOnPost(
    reader,
    post,
    '앙코르 무대에서 다 같이 떼창하던 순간이 잊히지 않아요 '.repeat(3),
  );
  await openAsFan(page, author, '/notifications');
  await expect(page.getByText('commented on your post')).toBeVisible();
  await capture('notifications-long-text');

  await page.getByRole('tab', { name: 'Recommendations' }).click();
  await expect(page.getByRole('button', { name: 'Show all' })).toBeVisible();
  await capture('notifications-filter-empty');
});

test('notifications as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/notifications');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('notifications-guest');
});
