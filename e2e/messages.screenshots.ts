import { createFan, openAsFan, pressButton, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { getMessage, getMessageInput, swipeLeft } from './support/chat';
import { failRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

async function openSampleInbox(page) {
  await openAsFan(page, await signInThroughApi('fan1'), '/messages');
  await expect(page.getByText('Comeback night crew')).toBeVisible();
}

test('inbox', async ({ page, capture }) => {
  await openSampleInbox(page);
  await page.getByText('@candy_bong').click();
  await getMessageInput(page).fill('Send me the other one too');
  await pressButton(page, 'Back');
  await capture('messages');

  await page.context().setOffline(true);
  await capture('messages-offline');

  await page.context().setOffline(false);
  await swipeLeft(page.getByRole('button', { name: /^@nova_jay,/ }));
  await capture('messages-swipe');
});

// captureStates cannot show these, because a loaded inbox has an offline copy.
test('inbox while loading, after a failure, and empty', async ({ page, capture }) => {
  await stallRequests(page, /^\/conversations$/);
  await openAsFan(page, await createFan(), '/messages');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('messages-loading');

  await failRequests(page, /^\/conversations$/);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('messages-failed');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await capture('messages-empty');
});

test('requests', async ({ page, capture, captureStates }) => {
  await openSampleInbox(page);
  await page.getByRole('tab', { name: 'Requests' }).click();
  await page.getByText('@carat_cam').click();
  await expect(getMessage(page, 'photocard')).toBeVisible();
  await capture('chat-request');

  await pressButton(page, 'Back');
  await capture('messages-requests');
  await captureStates('messages-requests', ['listConversations'], { emptyText: 'No requests' });
});

test('new message', async ({ page, capture, captureStates }) => {
  await openSampleInbox(page);
  await pressButton(page, 'New message');
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No match')).toBeVisible();
  await capture('messages-new-no-match');

  await pressButton(page, 'Clear search');
  await expect(page.getByText('New group')).toBeVisible();
  await capture('messages-new');
  await captureStates('messages-new', ['listFollowing'], { emptyText: 'Follow a fan first' });
});

test('inbox as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/messages');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('messages-guest');
});
