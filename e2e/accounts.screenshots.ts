import { ALL_RULES, findSeriousViolations } from './support/accessibility';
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

  await page.context().setOffline(true);
  await capture('sign-in-offline');
  await page.context().setOffline(false);

  await pressButton(page, 'Continue with Google');
  await capture('test-logins');

  await pressButton(page, /^New account/);
  await expect(page.getByText('Check your connection')).toBeVisible();
  await capture('sign-in-failed');
});

test('handle step', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi(createUniqueHandle()));
  const handleInput = page.getByRole('textbox', { name: 'Handle' });
  await expect(handleInput).toBeVisible();
  await capture('handle-step-empty');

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

  await page.context().setOffline(true);
  await capture('handle-step-offline');
});

test('drawer and followed artists', async ({ page, capture, captureStates }) => {
  await openAsFan(page, await signInThroughApi('editor'));
  await pressButton(page, 'Open menu');
  await expect(page.getByRole('button', { name: 'Editor mode' })).toBeVisible();
  await capture('drawer');

  await pressButton(page, 'Manage followed artists');
  await capture('followed-artists');
  await captureStates('followed-artists', ['getCurrentUser']);
});

test('settings', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/settings');
  await expect(page.getByText('Following 4 artists')).toBeVisible();
  await capture('settings');

  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await capture('settings-account');

  await pressButton(page, 'Delete account');
  await capture('settings-delete');

  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await capture('settings-offline');
});

test('settings as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/settings');
  await expect(page.getByText('support@')).toBeVisible();
  await capture('settings-guest');

  await pressButton(page, 'Community rules');
  await capture('community-rules');

  await pressButton(page, 'Back');
  await pressButton(page, /^About/);
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await capture('about');
});

test('blocked users', async ({ page, capture, captureStates }) => {
  const fan = await createFan();
  const blockedFan = await createFan({ handlePrefix: 'ticket_resale' });
  await callApi(fan, 'POST', '/blocks', { userId: blockedFan.id });
  await openAsFan(page, fan, '/settings');
  await pressButton(page, 'Blocked users');
  await page.getByRole('link', { name: blockedFan.handle }).click();
  await expect(page.getByText('You blocked this fan')).toBeVisible();
  await capture('profile-blocked');

  await pressButton(page, 'Back');
  await capture('blocked-users');
  await captureStates('blocked-users', ['listBlockedUsers'], {
    emptyText: 'You haven’t blocked anyone',
  });
});

test('an expired session', async ({ page, capture }) => {
  const fan = await createFan();
  await openAsFan(page, fan, '/settings');
  await pressButton(page, `Edit profile @${fan.handle}`);
  await callApi(fan, 'DELETE', '/auth/session');
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await capture('sign-in-expired');

  await pressButton(page, 'Close');
  await capture('signed-out');
});

test('feedback', async ({ page, capture }) => {
  await failRequests(page, /^\/feedback$/);
  await openAsFan(page, await createFan());
  await openDrawerRow(page, 'Feedback');
  await capture('feedback');

  await page.getByRole('textbox', { name: 'Your message' }).fill('Please add 카드 (KARD)!');
  await pressButton(page, 'Send');
  await expect(page.getByText('Check your connection')).toBeVisible();
  await capture('feedback-failed');

  await page.context().setOffline(true);
  await capture('feedback-offline');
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
  await openAsFan(page, fan, '/artists/twice?tab=chat');
  await expect(page.getByText(suspensionReason)).toBeVisible();
  await capture('suspension');

  await pressButton(page, 'Back');
  await expect(page.getByText('You can read, but you can’t write.')).toBeVisible();
  await capture('open-chat-suspended');

  await pressButton(page, 'Back');
  await pressButton(page, 'Create post');
  await expect(page.getByText('You can post again')).toBeVisible();
  await capture('composer-suspended');
});

test.describe('in a browser', () => {
  // The page allows no script, and findSeriousViolations injects axe.
  test.use({ bypassCSP: true });

  test('shared link', async ({ page }) => {
    await page.goto(`${API_URL}/open/artists/twice`);
    await page.screenshot({ path: 'screenshots/light-large/shared-link.png' });
    expect(await findSeriousViolations(page, ALL_RULES)).toEqual([]);
  });
});
