import { createFan, openAsFan, pressButton, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { failRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

const PROFILE_PATH = /^\/users\/[^/]+$/;

async function openProfile(page, viewer, owner = viewer) {
  await openAsFan(page, viewer, `/users/${owner.id}`);
}

async function waitForGrid(page) {
  await expect(page.getByRole('tab', { name: 'Liked' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
}

test('own profile', async ({ page, capture }) => {
  await openProfile(page, await signInThroughApi('fan1'));
  await waitForGrid(page);
  await capture('profile-own');

  await pressButton(page, /Followers$/);
  await expect(page.getByRole('link', { name: '@nova_jay', exact: true })).toBeVisible();
  await capture('followers');

  await pressButton(page, 'Back');
  await pressButton(page, 'Edit profile');
  await capture('edit-profile');
});

test('profile of another fan', async ({ page, capture }) => {
  await openProfile(page, await signInThroughApi('fan2'), await signInThroughApi('fan1'));
  await waitForGrid(page);
  await capture('profile');

  await page.getByRole('tab', { name: 'Liked' }).click();
  await waitForGrid(page);
  await page.mouse.wheel(0, 300);
  await capture('profile-liked');

  await page.context().setOffline(true);
  await capture('profile-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Profile options');
  await capture('profile-menu');
});

test('profile of a new fan', async ({ page, capture }) => {
  await openProfile(page, await createFan({ handlePrefix: 'midnight_once' }));
  await waitForGrid(page);
  await capture('profile-empty');

  await pressButton(page, '0 Following');
  await expect(page.getByText('Not following anyone yet')).toBeVisible();
  await capture('following-empty');

  await failRequests(page, /\/followers$/);
  await page.getByRole('tab', { name: 'Followers' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('followers-failed');

  await stallRequests(page, /\/followers$/);
  await pressButton(page, 'Retry');
  await capture('followers-loading');
});

test('profile while loading', async ({ page, capture }) => {
  await stallRequests(page, PROFILE_PATH);
  await openProfile(page, await createFan());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('profile-loading');
});

test('profile after a failure', async ({ page, capture }) => {
  await failRequests(page, PROFILE_PATH);
  await openProfile(page, await createFan());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('profile-failed');
});

test('profile as a guest', async ({ page, capture }) => {
  await openAsGuest(page, `/users/${(await createFan()).id}`);
  await expect(page.getByText('Meet the fans')).toBeVisible();
  await capture('profile-guest');
});
