import { callApi, signInThroughApi } from './support/accounts';
import { createEvent, getDateInDays } from './support/artists';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

async function getReminderTimes(page) {
  const text = await page.evaluate(() => localStorage.getItem('fanchant.dev.reminders'));
  return JSON.parse(text ?? '[]').map(reminder => reminder.firesAt);
}

/** Creates an event and turns its bell on. */
async function createReminder(page) {
  const event = await createEvent({ artistId: 'heize' });
  await openAsGuest(page, '/artists/heize?tab=events');
  await page.getByRole('switch', { name: `Remind me: ${event.title}` }).click();
  await expect.poll(() => getReminderTimes(page)).toEqual([`${event.date}T08:50:00.000Z`]);
  return event;
}

test('a reminder follows an event that an editor moves', async ({ page }) => {
  const event = await createReminder(page);
  const date = getDateInDays(9);

  const editor = await signInThroughApi('editor');
  await callApi(editor, 'PUT', `/editor/events/${event.id}`, { ...event, date, time: '13:00' });
  await page.reload();

  await expect.poll(() => getReminderTimes(page)).toEqual([`${date}T03:50:00.000Z`]);
});

test('a reminder is cancelled when an editor deletes its event', async ({ page }) => {
  const event = await createReminder(page);

  await callApi(await signInThroughApi('editor'), 'DELETE', `/editor/events/${event.id}`);
  await page.reload();

  await expect.poll(() => getReminderTimes(page)).toEqual([]);
});

test('a second tap on the bell cancels the reminder', async ({ page }) => {
  const event = await createReminder(page);

  await page.getByRole('switch', { name: `Remind me: ${event.title}`, checked: true }).click();

  await expect.poll(() => getReminderTimes(page)).toEqual([]);
});

test('Home counts down to a followed artist’s comeback', async ({ page }) => {
  const event = await createEvent({ artistId: 'sunmi' });

  await openAsGuest(page, '/', ['sunmi']);

  await expect(page.getByRole('link', { name: /Out in \d+d/ })).toContainText(event.title);
});
