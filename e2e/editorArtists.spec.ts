import { callApi, createUniqueHandle, signInThroughApi } from './support/accounts';
import { openArtistForm, openEditorTool } from './support/editor';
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

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (await fileChooser).setFiles('server/dev/sample_media/stage_1.jpg');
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
