import { openAsFan, pressButton, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { openAsGuest } from './support/storage';

test('saved', async ({ page, capture, captureStates }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/saved');
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('saved');

  await page.getByRole('button', { name: 'Share', exact: true }).nth(1).click();
  await pressButton(page, 'Share as image');
  await capture('share-card-post');

  await pressButton(page.getByRole('dialog', { name: 'Share as image' }), 'Close');
  await captureStates('saved', ['listBookmarks'], { emptyText: 'Nothing saved' });
});

test('saved as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/saved');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('saved-guest');
});
