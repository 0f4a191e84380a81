import { expect, test } from './support/capture';
import { openArtistForm, openEditorTool } from './support/editor';
import { failRequests, replyToRequests, stallRequests } from './support/network';

const LIST_PATH = /^\/editor\/artists$/;

test('editor artists and their form', async ({ page, capture }) => {
  await openEditorTool(page, 'Artists');
  await expect(page.getByRole('button', { name: /^2NE1/ })).toBeVisible();
  await capture('editor-artists');

  await openArtistForm(page, 'MAMAMOO');
  await expect(page.getByLabel('Fandom')).toBeVisible();
  await capture('editor-artist-form');

  await page.getByRole('button', { name: 'Add photo' }).scrollIntoViewIfNeeded();
  await capture('editor-artist-form-colors');

  await page.getByRole('button', { name: /^Hwasa/ }).click();
  await page.getByRole('button', { name: 'Archive artist' }).scrollIntoViewIfNeeded();
  await capture('editor-artist-form-member');
});

test('new artist with errors, then offline', async ({ page, capture }) => {
  await openEditorTool(page, 'Artists');
  await page.getByRole('button', { name: 'New artist' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.context().setOffline(true);
  await capture('editor-artist-form-offline');
});

test('editor artists without archived ones', async ({ page, capture }) => {
  await replyToRequests(page, LIST_PATH);
  await openEditorTool(page, 'Artists');
  await page.getByRole('tab', { name: 'Archived' }).click();
  await expect(page.getByText('No archived artists')).toBeVisible();
  await capture('editor-artists-empty');
});

test('editor artists while loading', async ({ page, capture }) => {
  await stallRequests(page, LIST_PATH);
  await openEditorTool(page, 'Artists');
  await capture('editor-artists-loading');
});

test('editor artists after a failure', async ({ page, capture }) => {
  await failRequests(page, LIST_PATH);
  await openEditorTool(page, 'Artists');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('editor-artists-failed');
});
