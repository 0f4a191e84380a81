import { createFan, openAsFan } from './support/accounts';
import { expect, test } from './support/capture';
import { getMessage, longPress, sendThroughApp } from './support/chat';
import { openAsGuest } from './support/storage';

test('open chat', async ({ page, capture }) => {
  await openAsFan(page, await createFan(), '/artists/twice?tab=chat');
  await expect(getMessage(page, '원스')).toBeVisible();
  await capture('open-chat');

  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await sendThroughApp(page, 'See you at the encore');
  await longPress(getMessage(page, 'See you at the encore'));
  await capture('open-chat-menu');
});

test('open chat as a guest', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/artists/twice?tab=chat');
  await expect(getMessage(page, '원스')).toBeVisible();
  await capture('open-chat-guest');
  await captureStates('open-chat', ['listMessages'], { emptyText: 'Start the chant' });
});
