import { createFan, openAsFan, pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import { getMessage, longPress, sendThroughApp } from './support/chat';
import { failRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

test('open chat', async ({ page, capture }) => {
  await openAsFan(page, await createFan(), '/artists/twice?tab=chat');
  await expect(getMessage(page, '원스')).toBeVisible();
  await capture('open-chat');

  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await sendThroughApp(page, 'See you at the encore');
  await capture('open-chat-offline');

  await longPress(getMessage(page, 'See you at the encore'));
  await capture('open-chat-menu');
});

test('open chat as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/artists/twice?tab=chat');
  await expect(getMessage(page, '원스')).toBeVisible();
  await capture('open-chat-guest');
});

// captureStates cannot show these, because a loaded history has an offline copy.
test('open chat while loading, after a failure, and empty', async ({ page, capture }) => {
  await stallRequests(page, /^\/conversations/);
  await openAsGuest(page, '/artists/itzy?tab=chat');
  await expect(page.getByRole('button', { name: 'Sign in to join' })).toBeVisible();
  await capture('open-chat-loading');

  await failRequests(page, /^\/conversations/);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('open-chat-failed');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(page.getByText('Start the chant')).toBeVisible();
  await capture('open-chat-empty');
});
