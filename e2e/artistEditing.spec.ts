import { callApi, signInThroughApi } from './support/accounts';
import { chooseArtist, createEvent, createUniqueTitle, getDateInDays } from './support/artists';
import { openEditorTool } from './support/editor';
import { pickSampleMedia } from './support/media';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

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

test('the Album form adds an album with its cover and tracks', async ({ page, otherPage }) => {
  const title = createUniqueTitle('Night Drive');
  await openEditorTool(page, 'Albums');
  await page.getByRole('searchbox').fill('Woodz');
  await page.getByRole('link', { name: 'Woodz' }).click();

  await page.getByRole('button', { name: 'New album' }).click();
  await pickSampleMedia(page.getByRole('button', { name: 'Add cover' }), 'vinyl_2.jpg');
  await expect(page.getByRole('button', { name: 'Change cover' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Release date' }).fill('2026-11');
  await page.getByRole('textbox', { name: 'Track 1', exact: true }).fill('Headlights');
  await page.getByRole('button', { name: 'Add track' }).click();
  await page.getByRole('textbox', { name: 'Track 2', exact: true }).fill('Exit 9');
  await page.getByRole('textbox', { name: 'Length of track 2' }).fill('3:07');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: title }).locator('img')).toBeVisible();

  await openAsGuest(otherPage, '/artists/woodz?tab=albums');
  await otherPage.getByRole('link', { name: title }).click();
  await expect(otherPage.getByText('November 2026 · 2 tracks')).toBeVisible();
  await expect(otherPage.getByText('3:07')).toBeVisible();
});
