import { callApi, createFan, openAsFan } from './support/accounts';
import { getMessage, getMessageInput, sendThroughApi, sendThroughApp } from './support/chat';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

/** Sends 72 messages, which is more than two pages. */
async function sendFillerMessages(openChat) {
  const senders = await Promise.all(Array.from({ length: 12 }, () => createFan()));
  for (let index = 0; index < 6; index++) {
    await Promise.all(senders.map(sender => sendThroughApi(sender, openChat, 'Filler')));
  }
}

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
  await expect(page.getByRole('button', { name: 'Sign in to join the chat' })).toBeVisible();

  await sendThroughApi(sender, openChat, `Hello from ${sender.handle}`);

  await expect(getMessage(page, `Hello from ${sender.handle}`)).toBeVisible();
  await expect(getMessageInput(page)).toHaveCount(0);
});

test('scrolling up loads earlier messages', async ({ page }) => {
  const sender = await createFan();
  const openChat = await callApi(null, 'GET', '/artists/illit/open-chat');
  await sendFillerMessages(openChat);
  await sendThroughApi(sender, openChat, `Newest from ${sender.handle}`);
  await openAsGuest(page, '/artists/illit?tab=chat');
  const newestMessage = getMessage(page, `Newest from ${sender.handle}`);
  await expect(newestMessage).toBeInViewport();
  const earlierPage = page.waitForResponse(/\/messages\?cursor=./);

  await newestMessage.hover();
  await page.mouse.wheel(0, -5_000);

  expect((await earlierPage).ok()).toBe(true);
  await expect(page.getByRole('button', { name: 'Jump to the latest message' })).toBeVisible();
});

test('a quote scrolls to its message on an earlier page', async ({ page }) => {
  const sender = await createFan();
  const openChat = await callApi(null, 'GET', '/artists/itzy/open-chat');
  const question = await sendThroughApi(sender, openChat, `Question from ${sender.handle}`);
  await sendFillerMessages(openChat);
  await sendThroughApi(sender, openChat, 'Anyone?', { replyToMessageId: question.id });
  await openAsGuest(page, '/artists/itzy?tab=chat');

  await page.getByRole('link', { name: question.text }).click();

  await expect(page.getByText(question.text, { exact: true })).toBeInViewport();
});
