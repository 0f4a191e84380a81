import {
  callApi,
  createFan,
  createUniqueHandle,
  openAsFan,
  openDrawerRow,
  pressButton,
  signInThroughApi,
} from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, test } from './support/capture';
import { pickSampleMedia } from './support/media';
import { failRequests, replyToRequests } from './support/network';
import { openAsGuest } from './support/storage';

test('sign-in', async ({ page, capture }) => {
  await failRequests(page, /^\/auth\/session$/);
  await openAsGuest(page);
  await pressButton(page, 'Open menu');
  await capture('drawer-guest');

  await pressButton(page, 'Sign in');
  await capture('sign-in');

  await pressButton(page, 'Continue with Google');
  await capture('test-logins');

  await pressButton(page, /^New account/);
  await expect(page.getByText('Check your connection')).toBeVisible();
  await capture('sign-in-failed');
});

test('sign-in while offline', async ({ page, capture }) => {
  await page.goto('/');
  await pressButton(page, 'Sign in');
  await page.context().setOffline(true);
  await capture('sign-in-offline');
});

test('handle step', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi(createUniqueHandle()));
  const handleInput = page.getByRole('textbox', { name: 'Handle' });
  await handleInput.fill('nova_jay');
  await expect(page.getByText('That handle is taken')).toBeVisible();
  await pressButton(page, 'Join Fanchant');
  await capture('handle-step-invalid');

  await pickSampleMedia(page.getByRole('button', { name: 'Add a photo' }), 'solo_5.jpg');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('checkbox', { name: /13 or older/ }).click();
  await handleInput.fill('encore_era');
  await expect(page.getByText('Available', { exact: true })).toBeVisible();
  await capture('handle-step');
});

test('drawer and followed artists', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('editor'));
  await pressButton(page, 'Open menu');
  await expect(page.getByRole('button', { name: 'Editor mode' })).toBeVisible();
  await capture('drawer');

  await pressButton(page, 'Manage followed artists');
  await capture('followed-artists');
});

test('settings', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/settings');
  await expect(page.getByText('Following 4 artists')).toBeVisible();
  await capture('settings');

  await page.getByText(/^Fanchant \d/).scrollIntoViewIfNeeded();
  await capture('settings-account');

  await pressButton(page, 'Delete account');
  await capture('settings-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Blocked users');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await capture('blocked-users-empty');
});

test('settings as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/settings');
  await expect(page.getByText('support@')).toBeVisible();
  await capture('settings-guest');

  await pressButton(page, 'Community rules');
  await capture('community-rules');
});

test('blocked users', async ({ page, capture }) => {
  const fan = await createFan();
  const blockedFan = await createFan({ handlePrefix: 'ticket_resale' });
  await callApi(fan, 'POST', '/blocks', { userId: blockedFan.id });
  await openAsFan(page, fan, '/settings');
  await pressButton(page, 'Blocked users');
  const row = page.getByRole('link', { name: blockedFan.handle });
  await expect(row).toBeVisible();
  await capture('blocked-users');

  await row.click();
  await expect(page.getByText('You blocked this fan')).toBeVisible();
  await capture('profile-blocked');
});

test('feedback', async ({ page, capture }) => {
  await openAsFan(page, await createFan());
  await openDrawerRow(page, 'Feedback');
  await capture('feedback');
});

test('feedback as a guest', async ({ page, capture }) => {
  await openAsGuest(page);
  await openDrawerRow(page, 'Feedback');
  await expect(page.getByText('support@')).toBeVisible();
  await capture('feedback-guest');
});

test('suspension', async ({ page, capture }) => {
  const fan = await createFan();
  const suspensionReason = 'Repeated ticket resale posts in Community.';
  await replyToRequests(page, /^\/me$/, { ...fan, suspensionReason });
  await openAsFan(page, fan);
  await expect(page.getByText(suspensionReason)).toBeVisible();
  await capture('suspension');
});

test.describe('in a browser', () => {
  // The page allows no script, and capture injects axe.
  test.use({ bypassCSP: true });

  test('shared link', async ({ page, capture }) => {
    await page.goto(`${API_URL}/open/artists/twice`);
    await capture('shared-link');
  });
});
