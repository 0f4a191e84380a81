import {
  callApi,
  createFan,
  createUniqueHandle,
  openAsFan,
  openDrawerRow,
  pressButton,
  signInThroughApi,
  signInThroughPicker,
} from './support/accounts';
import { pickSampleMedia } from './support/media';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

async function completeHandleStep(page) {
  const handle = createUniqueHandle();
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await expect(page.getByText('Available', { exact: true })).toBeVisible();
  await page.getByRole('checkbox', { name: /13 or older/ }).click();
  await pressButton(page, 'Join Fanchant');
  return handle;
}

function pollAccount(fan) {
  return expect.poll(() => callApi(fan, 'GET', '/me'));
}

test('a first sign-in returns to the originating screen with the picks', async ({ page }) => {
  await openAsGuest(page, '/settings', ['twice', 'iu']);
  await pressButton(page, /^Sign in/);

  await signInThroughPicker(page, 'New account');
  const handle = await completeHandleStep(page);

  await expect(page.getByRole('button', { name: `Edit profile @${handle}` })).toBeVisible();
  await expect(page.getByText('Following 2 artists')).toBeVisible();
});

test('a returning fan skips the picks of onboarding', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Sign in');

  await signInThroughPicker(page, '@purple_hour');

  await expect(page.getByRole('article').first()).toBeVisible();
});

test('a new fan continues onboarding with the picks', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'TWICE', exact: true }).click();
  await pressButton(page, 'Sign in');
  await signInThroughPicker(page, 'New account');
  await completeHandleStep(page);

  await page.getByRole('checkbox', { name: 'BTS', exact: true }).click();
  await pressButton(page, 'Continue · 2 picked');

  await expect(page.getByRole('article').first()).toBeVisible();
});

test('the handle step resumes after a restart', async ({ page }) => {
  await openAsFan(page, await signInThroughApi(createUniqueHandle()));

  await completeHandleStep(page);

  await expect(page.getByRole('button', { name: 'Open menu' })).toBeVisible();
});

test('a revoked session prompts sign-in', async ({ page }) => {
  const fan = await createFan();
  await openAsFan(page, fan);
  await expect(page.getByRole('article').first()).toBeVisible();

  await callApi(fan, 'DELETE', '/auth/session');

  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
});

test('the feed filter is stored on the account', async ({ page }) => {
  const fan = await createFan({ feedFilter: 'news' });
  await openAsFan(page, fan);
  await expect(page.getByRole('tab', { name: 'News', selected: true })).toBeVisible();

  await page.getByRole('tab', { name: 'GIFs' }).click();

  await pollAccount(fan).toMatchObject({ feedFilter: 'gif' });
});

test('artist follows are stored on the account', async ({ page }) => {
  const fan = await createFan({ artistIds: ['twice'] });
  await openAsFan(page, fan);
  await openDrawerRow(page, 'Manage followed artists');

  await page.getByRole('checkbox', { name: 'BTS', exact: true }).click();
  await pressButton(page, 'Unfollow TWICE');

  await pollAccount(fan).toMatchObject({ followedArtistIds: ['bts'] });
});

test('an edited profile shows its new bio and photo', async ({ page }) => {
  const fan = await createFan();
  await openAsFan(page, fan, `/users/${fan.id}`);
  await pressButton(page, 'Edit profile');

  await pickSampleMedia(page.getByRole('button', { name: 'Add a photo' }), 'solo_1.jpg');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Bio' }).fill('ONCE since 2015');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: `@${fan.handle}` })).toBeVisible();
  const { avatarUrl } = await callApi(fan, 'GET', '/me');
  await expect(page.locator(`img[src="${avatarUrl}"]:visible`)).toBeVisible();
  await expect(page.getByText('ONCE since 2015').filter({ visible: true })).toBeVisible();
});

test('a follow appears in the follower list', async ({ page }) => {
  const [fan, otherFan] = await Promise.all([createFan(), createFan()]);
  await openAsFan(page, fan, `/users/${otherFan.id}`);

  await pressButton(page, `Follow @${otherFan.handle}`);
  await pressButton(page, '1 Follower');

  await expect(page.getByRole('link', { name: `@${fan.handle}` })).toBeVisible();
});

test('a fan blocked on their profile is unblocked in Settings', async ({ page }) => {
  const [fan, otherFan] = await Promise.all([createFan(), createFan()]);
  await openAsFan(page, fan, `/users/${otherFan.id}`);
  await pressButton(page, 'Profile options');
  await pressButton(page, /^Block Hide/);
  await pressButton(page, 'Block');
  await expect(page.getByText('You blocked this fan')).toBeVisible();
  await pressButton(page, 'Back');
  await openDrawerRow(page, 'Settings');
  await pressButton(page, 'Blocked users');

  await pressButton(page, `Unblock @${otherFan.handle}`);

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('feedback is sent from the drawer, which has closed afterwards', async ({ page }) => {
  await openAsFan(page, await createFan());
  await openDrawerRow(page, 'Feedback');

  await page.getByRole('textbox', { name: 'Your message' }).fill('Please add more soloists');
  await pressButton(page, 'Send');

  await expect(page.getByText('Thanks! Your feedback was sent.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Messages' })).toBeInViewport();
});

test('sign-out revokes the session', async ({ page }) => {
  const fan = await createFan();
  await openAsFan(page, fan, '/settings');
  await pressButton(page, 'Sign out');
  const revocation = page.waitForResponse(/\/auth\/session$/);

  await pressButton(page.getByRole('dialog'), 'Sign out');

  await revocation;
  await expect(callApi(fan, 'GET', '/me')).rejects.toThrow('401');
});

test('the next account on the phone sees none of the previous likes', async ({ page }) => {
  await openAsFan(page, await createFan());
  const firstCard = page.getByRole('article').first();
  await pressButton(firstCard, /^Like,/);
  await openDrawerRow(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await openDrawerRow(page, 'Sign in');
  await signInThroughPicker(page, 'New account');
  await completeHandleStep(page);

  await expect(firstCard).toBeVisible();
  await expect(page.getByRole('button', { name: /^Unlike,/ })).toHaveCount(0);
});

test('a deleted account has no profile', async ({ page }) => {
  const [fan, otherFan] = await Promise.all([createFan(), createFan()]);
  await openAsFan(page, fan, '/settings');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(callApi(otherFan, 'GET', `/users/${fan.id}`)).rejects.toThrow('404');
});
