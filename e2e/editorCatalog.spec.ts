import { callApi, createUniqueHandle, signInThroughApi } from './support/accounts';
import { createUniqueTitle } from './support/artists';
import { openArtistForm, openEditorTool } from './support/editor';
import { pickSampleMedia } from './support/media';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

async function listCatalogNames() {
  return (await callApi(null, 'GET', '/artists')).items.map(artist => artist.name);
}

async function createArtist() {
  const editor = await signInThroughApi('editor');
  const body = {
    name: createUniqueHandle('Lumen'),
    type: 'group',
    primaryColor: '#A8E693',
    secondaryColor: '#0F766E',
  };
  return { editor, artist: await callApi(editor, 'POST', '/editor/artists', body) };
}

test('an added artist is found by its member', async ({ page }) => {
  const memberName = createUniqueHandle('Haneul');
  await openEditorTool(page, 'Artists');

  await page.getByRole('button', { name: 'New artist' }).click();
  await page.getByLabel('Name', { exact: true }).fill(createUniqueHandle('Lumen'));
  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByLabel('Stage name', { exact: true }).fill(memberName);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Artist added')).toBeVisible();

  await page.goto('/search');
  await page.getByRole('searchbox').fill(memberName);
  await expect(page.getByText(`With ${memberName}`)).toBeVisible();
});

test('an uploaded photo becomes the artist’s image', async ({ page }) => {
  const { artist } = await createArtist();
  await openEditorTool(page, 'Artists');
  await openArtistForm(page, artist.name);

  await pickSampleMedia(page.getByRole('button', { name: 'Add photo' }), 'stage_1.jpg');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Artist saved')).toBeVisible();

  expect((await callApi(null, 'GET', `/artists/${artist.id}`)).imageUrl).not.toBeNull();
});

test('an archived artist leaves the catalog', async ({ page }) => {
  const { artist } = await createArtist();
  await openEditorTool(page, 'Artists');
  await openArtistForm(page, artist.name);

  await page.getByRole('button', { name: 'Archive artist' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();

  await expect.poll(listCatalogNames).not.toContain(artist.name);
});

test('a restored artist returns to the catalog', async ({ page }) => {
  const { editor, artist } = await createArtist();
  await callApi(editor, 'POST', `/editor/artists/${artist.id}/archive`);
  await openEditorTool(page, 'Artists');
  await page.getByRole('tab', { name: 'Archived' }).click();
  await openArtistForm(page, artist.name);

  await page.getByRole('button', { name: 'Restore artist' }).click();
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect.poll(listCatalogNames).toContain(artist.name);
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
