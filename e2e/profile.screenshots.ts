import { callApi, createFan, openAsFan, pressButton, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { createLongTextFan } from './support/posts';
import { openAsGuest } from './support/storage';

async function waitForGrid(page) {
  await expect(page.getByRole('tab', { name: 'Liked' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
}

async function openProfile(page, viewer, owner = viewer) {
  await openAsFan(page, viewer, `/users/${owner.id}`);
  await waitForGrid(page);
}

test('own profile and followers', async ({ page, capture, captureStates }) => {
  await openProfile(page, await signInThroughApi('fan1'));
  await capture('profile-own');

  await pressButton(page, /Followers$/);
  await expect(page.getByRole('link', { name: '@nova_jay', exact: true })).toBeVisible();
  await capture('followers');
  await captureStates('followers', ['listFollowers'], { emptyText: 'No followers yet' });
});

test('edit profile', async ({ page, capture, captureStates }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/settings');
  await pressButton(page, /^Edit profile/);
  await expect(page.getByRole('textbox', { name: 'Bio' })).toBeVisible();
  await capture('edit-profile');
  await captureStates('edit-profile', ['getCurrentUser']);
});

test('profile of another fan', async ({ page, capture, captureStates }) => {
  await openProfile(page, await signInThroughApi('fan2'), await signInThroughApi('fan1'));
  await capture('profile');

  await page.getByRole('tab', { name: 'Liked' }).click();
  await waitForGrid(page);
  await page.mouse.wheel(0, 300);
  await capture('profile-liked');
  await captureStates('profile', ['getProfile']);
});

test('profile with long text and private likes', async ({ page, capture }) => {
  const [fan, owner] = await Promise.all([createFan(), createLongTextFan()]);
  await callApi(owner, 'PATCH', '/me', { isLikedGridPublic: false });
  await callApi(owner, 'POST', '/follows', { userId: fan.id });
  await openProfile(page, fan, owner);
  await capture('profile-long-text');

  await page.getByRole('tab', { name: 'Liked' }).click();
  await page.getByText('This fan keeps their likes').scrollIntoViewIfNeeded();
  await capture('profile-private-likes');

  await pressButton(page, 'Profile options');
  await capture('profile-menu');
});

test('profile of a new fan', async ({ page, capture }) => {
  await openProfile(page, await createFan({ handlePrefix: 'midnight_once' }));
  await capture('profile-empty');
});

test('profile as a guest', async ({ page, capture }) => {
  await openAsGuest(page, `/users/${(await createFan()).id}`);
  await expect(page.getByText('Meet the fans')).toBeVisible();
  await capture('profile-guest');
});
