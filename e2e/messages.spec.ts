import { callApi, createFan, openAsFan, pressButton } from './support/accounts';
import {
  confirmDialog,
  createDm,
  createMutuals,
  getMessage,
  getMessageInput,
  getMessageTexts,
  getStoredText,
  sendThroughApi,
  sendThroughApp,
  swipeLeft,
} from './support/chat';
import { expect, test } from './support/test';

test('acceptance 6: a DM shows an unread badge and its messages in order', async ({
  page,
  otherPage,
}) => {
  const [sender, recipient] = await createMutuals();
  await openAsFan(otherPage, recipient);
  await openAsFan(page, sender, '/messages');

  await pressButton(page, 'New message');
  await pressButton(page, `@${recipient.handle}`);
  await sendThroughApp(page, 'First');
  await sendThroughApp(page, 'Second');

  await pressButton(otherPage, 'Messages, 2 unread');
  await pressButton(otherPage, `@${sender.handle}, 2 unread, Second`);
  await expect.poll(() => getMessageTexts(otherPage)).toEqual(['First', 'Second']);
  await expect(getMessage(page, 'Second')).toContainText('Read');
});

test('acceptance 7: a block hides past messages and prevents a DM', async ({ page, otherPage }) => {
  const [blocked, blocker] = await createMutuals();
  const dm = await createDm(blocked, blocker);
  await sendThroughApi(blocked, dm, 'Unwelcome words');
  await openAsFan(otherPage, blocker, '/messages');
  await otherPage.getByText('Unwelcome words').click();
  await expect(getMessage(otherPage, 'Unwelcome words')).toBeVisible();

  await pressButton(otherPage, 'Chat options');
  await pressButton(otherPage, 'Block');
  await confirmDialog(otherPage, 'Block');
  await expect(otherPage.getByText('No chats yet')).toBeVisible();
  await openAsFan(page, blocked, `/users/${blocker.id}`);
  await pressButton(page, 'Message');

  await expect(page.getByText('You can’t message this fan.')).toBeVisible();
  await expect(otherPage.getByText('Unwelcome words')).toHaveCount(0);
  expect(await getStoredText(otherPage)).not.toContain('Unwelcome words');
});

test('swiping an inbox row deletes its DM', async ({ page }) => {
  const [fan, peer] = await createMutuals();
  await sendThroughApi(fan, await createDm(fan, peer), 'Old news');
  await openAsFan(page, fan, '/messages');

  await swipeLeft(page.getByRole('button', { name: 'Old news' }));
  await pressButton(page, `Delete @${peer.handle}`);
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('No chats yet')).toBeVisible();
});

test('accepting a request opens the composer', async ({ page }) => {
  const [sender, recipient] = await Promise.all([createFan(), createFan()]);
  await callApi(sender, 'POST', '/follows', { userId: recipient.id });
  await sendThroughApi(sender, await createDm(sender, recipient), 'Trade photocards?');
  await openAsFan(page, recipient, '/messages');

  await page.getByRole('tab', { name: 'Requests (1)' }).click();
  await page.getByText('Trade photocards?').click();
  await pressButton(page, 'Accept');

  await expect(getMessageInput(page)).toBeVisible();
});
