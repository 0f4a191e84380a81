import { pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import { openArtistForm, openEditorTool } from './support/editor';

test('artists', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Artists');
  await expect(page.getByRole('button', { name: /^2NE1/ })).toBeVisible();
  await capture('editor-artists');
  await captureStates('editor-artists', ['listEditorArtists'], { emptyText: 'Not in the catalog' });
});

test('artist form', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Artists');
  await pressButton(page, 'New artist');
  await pressButton(page, 'Save');
  await capture('editor-artist-form-invalid');

  await pressButton(page, 'Back');
  await openArtistForm(page, 'MAMAMOO');
  await page.getByLabel('Name in Hangul').fill('마마무와 함께하는 아주 길고 특별한 프로젝트 그룹');
  await capture('editor-artist-form');

  await page.getByRole('button', { name: 'Add photo' }).scrollIntoViewIfNeeded();
  await capture('editor-artist-form-colors');

  await pressButton(page, /^Hwasa/);
  await page.getByRole('button', { name: 'Archive artist' }).scrollIntoViewIfNeeded();
  await capture('editor-artist-form-member');
  await captureStates('editor-artist-form', ['getEditorArtist']);
});

test('albums', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Albums');
  await expect(page.getByRole('link').first()).toBeVisible();
  await capture('editor-albums-artists');

  await page.getByRole('searchbox').fill('아이유');
  await page.getByRole('link', { name: 'IU', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Single' })).toBeVisible();
  await capture('editor-albums');

  await pressButton(page, /Single/);
  await expect(page.getByRole('button', { name: 'Change cover' })).toBeVisible();
  await capture('editor-album-form');
  await page.getByRole('button', { name: 'Delete album' }).scrollIntoViewIfNeeded();
  await capture('editor-album-form-tracks');
  await captureStates('editor-album-form', ['getAlbum']);

  await pressButton(page, 'Back');
  await captureStates('editor-albums', ['listAlbums'], { emptyText: 'No albums yet' });
});
