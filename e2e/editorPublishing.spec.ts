import { callApi, pressButton, signInThroughApi } from './support/accounts';
import { chooseArtist, createEvent, createUniqueTitle, getDateInDays } from './support/artists';
import { openEditorTool } from './support/editor';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

test('saving scrolls to an invalid field that has no text input', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openEditorTool(page, 'Articles');
  await pressButton(page, 'New article');
  await page.getByRole('radio', { name: 'Published' }).click();
  await page.getByLabel('Title').fill('Encore notes');
  await page.getByLabel('Story').fill('One more song.');

  await pressButton(page, 'Save');

  await expect(page.getByText('Add a cover before you publish')).toBeInViewport();
});

test('the Announcement form pins a text that fans see', async ({ page, otherPage }) => {
  const text = createUniqueTitle('Presale opens');
  await openEditorTool(page, 'Announcements');

  await page.getByRole('button', { name: 'New announcement' }).click();
  await chooseArtist(page, 'ITZY');
  await page.getByRole('textbox', { name: 'Text' }).fill(text);
  await page.getByRole('button', { name: 'Pin', exact: true }).click();
  await expect(page.getByRole('button', { name: text })).toBeVisible();

  await openAsGuest(otherPage, '/artists');
  await expect(otherPage.getByRole('link', { name: text })).toContainText('ITZY');
});

test('a deleted announcement leaves the artist’s page', async ({ page, otherPage }) => {
  const text = createUniqueTitle('Wrong date');
  await callApi(await signInThroughApi('editor'), 'POST', '/editor/announcements', {
    artistId: 'stayc',
    text,
    pinnedUntil: `${getDateInDays(2)}T00:00:00Z`,
  });
  await openEditorTool(page, 'Announcements');

  await page.getByRole('button', { name: text }).click();
  await page.getByRole('button', { name: 'Delete announcement' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Announcements' })).toBeVisible();

  await openAsGuest(otherPage, '/artists/stayc');
  await expect(otherPage.getByRole('article').first()).toBeVisible();
  await expect(otherPage.getByText(text)).toBeHidden();
});

test('the Event form adds an event that fans see', async ({ page, otherPage }) => {
  const title = createUniqueTitle('Showcase');
  await openEditorTool(page, 'Events');

  await page.getByRole('button', { name: 'New event' }).click();
  await chooseArtist(page, 'BIBI');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByLabel('Date in Korea').fill(getDateInDays(2));
  await page.getByLabel('Time (KST)').fill('20:30');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: title })).toBeVisible();

  await openAsGuest(otherPage, '/artists/bibi?tab=events');
  await expect(otherPage.getByText(title)).toBeVisible();
  await expect(otherPage.getByText('8:30 PM KST')).toBeVisible();
});

test('an editor turns a timed event into an all-day event', async ({ page }) => {
  const event = await createEvent({ artistId: 'chuu', date: getDateInDays(2) });
  await openEditorTool(page, 'Events');

  await page.getByRole('button', { name: event.title }).click();
  await page.getByRole('switch', { name: 'All day' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: event.title })).toBeVisible();
  await expect(page.getByRole('button', { name: event.title })).not.toContainText('KST');
});
