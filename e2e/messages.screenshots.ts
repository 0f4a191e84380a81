import { openAsFan, pressButton, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { getMessage, getMessageInput, swipeLeft } from './support/chat';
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

  await swipeLeft(page.getByRole('button', { name: /^@nova_jay,/ }));
  await capture('messages-swipe');
});

test('inbox load states', async ({ page, captureStates }) => {
  await openSampleInbox(page);
  await captureStates('messages', ['listConversations'], { emptyText: 'No chats yet' });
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
