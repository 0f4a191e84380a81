import { openAsFan, pressButton } from './support/accounts';
import { API_URL } from './support/addresses';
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
} from './support/chat';
import { pickSampleMedia } from './support/media';
import { restartOffline } from './support/network';
import { expect, test } from './support/test';

async function openDmOnBothPages(page, otherPage) {
  const [fan, peer] = await createMutuals();
  const dm = await createDm(fan, peer);
  await sendThroughApi(peer, dm, 'Ready?');
  await openAsFan(page, fan, `/messages/${dm.id}`);
  await openAsFan(otherPage, peer, `/messages/${dm.id}`);
  await expect(getMessage(otherPage, 'Ready?')).toContainText('· Read');
}

test('five messages queued offline survive a restart and arrive once, in order', async ({
  page,
  otherPage,
}) => {
  const texts = ['One', 'Two', 'Three', 'Four', 'Five'];
  await openDmOnBothPages(page, otherPage);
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
  await openDmOnBothPages(page, otherPage);
  await otherPage.context().setOffline(true);
  await sendThroughApp(page, 'Missed');
  await expect(getMessage(page, 'Missed')).toContainText('Sent');

  await otherPage.context().setOffline(false);

  await expect.poll(() => getMessageTexts(otherPage)).toEqual(['Ready?', 'Missed']);
});

test('typing shows on the peer’s phone', async ({ page, otherPage }) => {
  await openDmOnBothPages(page, otherPage);

  await getMessageInput(page).fill('Almost');

  await expect(otherPage.getByText('is typing')).toBeVisible();
});

test('typing still shows after a second copy of the room has closed', async ({
  page,
  otherPage,
}) => {
  await openDmOnBothPages(page, otherPage);
  await otherPage.getByText('Direct message').click();
  await pressButton(otherPage, 'Message');
  await expect(getMessageInput(otherPage)).toBeVisible();
  await pressButton(otherPage, 'Back');
  await expect(otherPage.getByRole('button', { name: 'Message', exact: true })).toBeVisible();
  const reloadAfterJoin = otherPage.waitForResponse(/\/conversations\/.+\/messages/);
  await pressButton(otherPage, 'Back');
  await reloadAfterJoin;

  await getMessageInput(page).fill('Almost');

  await expect(otherPage.getByText('is typing')).toBeVisible();
});

test('a photo with a caption reaches the peer’s phone', async ({ page, otherPage }) => {
  await openDmOnBothPages(page, otherPage);

  await pickSampleMedia(page.getByRole('button', { name: 'Add a photo' }), 'stage_3.jpg');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await sendThroughApp(page, 'This formation');

  const photo = getMessage(otherPage, 'This formation').locator('img');
  await expect.poll(() => photo.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
});

test('unsending removes a message and its quote from the peer’s phone', async ({
  page,
  otherPage,
}) => {
  await openDmOnBothPages(page, otherPage);
  await page.getByText('Ready?').click();
  await pressButton(page, 'Reply');
  await sendThroughApp(page, 'Always');
  await expect(getMessage(otherPage, 'Always')).toContainText('Ready?');

  await otherPage.getByText('Ready?', { exact: true }).click();
  await pressButton(otherPage, 'Unsend');
  await confirmDialog(otherPage, 'Unsend');

  await expect.poll(() => getMessageTexts(page)).toEqual(['Always']);
});

test('an app link in a message opens its screen', async ({ page }) => {
  const [fan, peer] = await createMutuals();
  const dm = await createDm(fan, peer);
  const appLink = `${API_URL}/open/artists/twice`;
  await sendThroughApi(peer, dm, appLink);
  await openAsFan(page, fan, `/messages/${dm.id}`);

  await page.getByRole('link', { name: appLink }).click();

  await expect(page.getByRole('tab', { name: 'Open Chat' })).toBeVisible();
});
