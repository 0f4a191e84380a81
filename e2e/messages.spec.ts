import { callApi, createFan, openAsFan } from './support/accounts';
import {
  createDm,
  createGroup,
  createMutuals,
  getMessage,
  getMessageInput,
  getMessageTexts,
  sendThroughApi,
  sendThroughApp,
  swipeLeft,
} from './support/chat';
import { pickSampleMedia } from './support/media';
import { restartOffline } from './support/network';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function confirmDialog(page, label) {
  return getButton(page.getByRole('dialog').filter({ hasText: 'Cancel' }), label).click();
}

function getStoredText(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function openDmOnBothPhones(page, otherPage) {
  const [fan, peer] = await createMutuals();
  const dm = await createDm(fan, peer);
  await sendThroughApi(peer, dm, 'Ready?');
  await openAsFan(page, fan, `/messages/${dm.id}`);
  await openAsFan(otherPage, peer, `/messages/${dm.id}`);
  await expect(getMessage(otherPage, 'Ready?')).toContainText('· Read');
}

test('acceptance 6: a DM shows an unread badge and its messages in order', async ({
  page,
  otherPage,
}) => {
  const [sender, recipient] = await createMutuals();
  await openAsFan(otherPage, recipient);
  await openAsFan(page, sender, '/messages');

  await getButton(page, 'New message').click();
  await getButton(page, `@${recipient.handle}`).click();
  await sendThroughApp(page, 'First');
  await sendThroughApp(page, 'Second');

  await getButton(otherPage, 'Messages, 2 unread').click();
  await getButton(otherPage, `@${sender.handle}, 2 unread, Second`).click();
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

  await getButton(otherPage, 'Chat options').click();
  await getButton(otherPage, 'Block').click();
  await confirmDialog(otherPage, 'Block');
  await expect(otherPage.getByText('No chats yet')).toBeVisible();
  await openAsFan(page, blocked, `/users/${blocker.id}`);
  await getButton(page, 'Message').click();

  await expect(page.getByText('You can’t message this fan.')).toBeVisible();
  await expect(otherPage.getByText('Unwelcome words')).toHaveCount(0);
  expect(await getStoredText(otherPage)).not.toContain('Unwelcome words');
});

test('acceptance 8: an open chat message appears for every viewer', async ({ page, otherPage }) => {
  const [sender, viewer] = await Promise.all([createFan(), createFan()]);
  const text = `Hello from ${sender.handle}`;
  await openAsFan(page, sender, '/artists/ateez');
  await openAsFan(otherPage, viewer, '/artists/ateez');
  await page.getByRole('tab', { name: 'Open Chat' }).click();
  await otherPage.getByRole('tab', { name: 'Open Chat' }).click();
  await expect(getMessageInput(otherPage)).toBeVisible();

  await sendThroughApp(page, text);

  await expect(getMessage(otherPage, text)).toBeInViewport();
  await expect(getMessage(page, text)).toHaveCount(1);
});

test('a guest reads an open chat live but cannot write', async ({ page }) => {
  const sender = await createFan();
  const openChat = await callApi(null, 'GET', '/artists/ive/open-chat');
  await openAsGuest(page, '/artists/ive');
  await page.getByRole('tab', { name: 'Open Chat' }).click();
  await expect(getButton(page, 'Sign in to join the chat')).toBeVisible();

  await sendThroughApi(sender, openChat, `Hello from ${sender.handle}`);

  await expect(getMessage(page, `Hello from ${sender.handle}`)).toBeVisible();
  await expect(getMessageInput(page)).toHaveCount(0);
});

test('five messages queued offline survive a restart and arrive once, in order', async ({
  page,
  otherPage,
}) => {
  const texts = ['One', 'Two', 'Three', 'Four', 'Five'];
  await openDmOnBothPhones(page, otherPage);
  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  for (const text of texts) await sendThroughApp(page, text);
  await expect.poll(() => getStoredText(page)).toContain('Ready?');

  await restartOffline(page);
  await expect(getMessage(page, 'Ready?')).toBeVisible();
  await expect(getMessage(page, 'Queued')).toHaveCount(5);
  await page.context().setOffline(false);

  await expect(getMessage(otherPage, 'Five')).toBeVisible({ timeout: 30_000 });
  await expect.poll(() => getMessageTexts(otherPage)).toEqual(['Ready?', ...texts]);
});

test('messages missed while offline appear after reconnecting', async ({ page, otherPage }) => {
  await openDmOnBothPhones(page, otherPage);
  await otherPage.context().setOffline(true);
  await sendThroughApp(page, 'Missed');
  await expect(getMessage(page, 'Missed')).toContainText('Sent');

  await otherPage.context().setOffline(false);

  await expect.poll(() => getMessageTexts(otherPage)).toEqual(['Ready?', 'Missed']);
});

test('earlier messages load on the way up', async ({ page }) => {
  const senders = await Promise.all(Array.from({ length: 12 }, () => createFan()));
  const openChat = await callApi(null, 'GET', '/artists/illit/open-chat');
  for (const text of ['Early', 'Middle', 'Late']) {
    await Promise.all(senders.map(sender => sendThroughApi(sender, openChat, text)));
  }
  await sendThroughApi(senders[0], openChat, `Newest from ${senders[0].handle}`);
  await openAsGuest(page, '/artists/illit');
  await page.getByRole('tab', { name: 'Open Chat' }).click();
  const newestMessage = getMessage(page, `Newest from ${senders[0].handle}`);
  await expect(newestMessage).toBeInViewport();
  const earlierPage = page.waitForResponse(/\/messages\?cursor=./);

  await newestMessage.hover();
  await page.mouse.wheel(0, -5_000);

  expect((await earlierPage).ok()).toBe(true);
  await expect(getButton(page, 'Jump to the latest message')).toBeVisible();
});

test('typing shows on the other phone', async ({ page, otherPage }) => {
  await openDmOnBothPhones(page, otherPage);

  await getMessageInput(page).fill('Almost');

  await expect(otherPage.getByText('is typing')).toBeVisible();
});

test('typing still shows after a second copy of the room has closed', async ({
  page,
  otherPage,
}) => {
  await openDmOnBothPhones(page, otherPage);
  await otherPage.getByText('Direct message').click();
  await getButton(otherPage, 'Message').click();
  await expect(getMessageInput(otherPage)).toBeVisible();
  await getButton(otherPage, 'Back').click();
  await expect(getButton(otherPage, 'Message')).toBeVisible();
  const reloadAfterJoin = otherPage.waitForResponse(/\/conversations\/.+\/messages/);
  await getButton(otherPage, 'Back').click();
  await reloadAfterJoin;

  await getMessageInput(page).fill('Almost');

  await expect(otherPage.getByText('is typing')).toBeVisible();
});

test('swiping an inbox row deletes its DM', async ({ page }) => {
  const [fan, peer] = await createMutuals();
  await sendThroughApi(fan, await createDm(fan, peer), 'Old news');
  await openAsFan(page, fan, '/messages');

  await swipeLeft(page.getByRole('button', { name: 'Old news' }));
  await getButton(page, `Delete @${peer.handle}`).click();
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('No chats yet')).toBeVisible();
});

test('a photo with a caption reaches the other phone', async ({ page, otherPage }) => {
  await openDmOnBothPhones(page, otherPage);

  await pickSampleMedia(getButton(page, 'Add a photo'), 'stage_3.jpg');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await sendThroughApp(page, 'This formation');

  const photo = getMessage(otherPage, 'This formation').locator('img');
  await expect.poll(() => photo.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
});

test('unsending removes a message and its quote from the other phone', async ({
  page,
  otherPage,
}) => {
  await openDmOnBothPhones(page, otherPage);
  await page.getByText('Ready?').click();
  await getButton(page, 'Reply').click();
  await sendThroughApp(page, 'Always');
  await expect(getMessage(otherPage, 'Always')).toContainText('Ready?');

  await otherPage.getByText('Ready?', { exact: true }).click();
  await getButton(otherPage, 'Unsend').click();
  await confirmDialog(otherPage, 'Unsend');

  await expect.poll(() => getMessageTexts(page)).toEqual(['Always']);
});

test('accepting a request opens the composer', async ({ page }) => {
  const [sender, recipient] = await Promise.all([createFan(), createFan()]);
  await callApi(sender, 'POST', '/follows', { userId: recipient.id });
  await sendThroughApi(sender, await createDm(sender, recipient), 'Trade photocards?');
  await openAsFan(page, recipient, '/messages');

  await page.getByRole('tab', { name: 'Requests (1)' }).click();
  await page.getByText('Trade photocards?').click();
  await getButton(page, 'Accept').click();

  await expect(getMessageInput(page)).toBeVisible();
});

test('a new group appears in the inbox of its member', async ({ page, otherPage }) => {
  const [admin, member] = await createMutuals();
  await openAsFan(otherPage, member, '/messages');
  await openAsFan(page, admin, '/messages');

  await getButton(page, 'New message').click();
  await page.getByText('New group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Encore club');
  await page.getByRole('checkbox', { name: `@${member.handle}` }).click();
  await getButton(page, 'Create').click();

  await expect(page.getByText('2 members')).toBeVisible();
  await expect(otherPage.getByText('Encore club')).toBeVisible();
});

test('a removed member loses the open group', async ({ page, otherPage }) => {
  const [admin, member] = await createMutuals();
  const group = await createGroup(admin, [member]);
  await sendThroughApi(admin, group, 'Members only');
  await openAsFan(otherPage, member, `/messages/${group.id}`);
  await expect(getMessage(otherPage, 'Members only')).toBeVisible();
  await openAsFan(page, admin, `/messages/${group.id}`);

  await page.getByText('2 members').click();
  await getButton(page, `Remove @${member.handle}`).click();
  await confirmDialog(page, 'Remove');

  await expect(otherPage.getByText('You’re not in this chat')).toBeVisible();
  expect(await getStoredText(otherPage)).not.toContain('Members only');
});
