import { callApi, pressButton, signInThroughApi } from './support/accounts';
import { createLink, createUniqueWord } from './support/curation';
import { openAsEditor, openEditorTool } from './support/editor';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

async function createStory() {
  const title = `BTOB ${createUniqueWord()} ${createUniqueWord()}`;
  return [
    await createLink({ title }),
    await createLink({ title: `Notice: ${title}`, sourceType: 'official' }),
  ];
}

async function openNewSource(page) {
  const name = createUniqueWord();
  const body = { name, url: `https://${name}.example/feed.xml`, sourceType: 'fan' };
  await callApi(await signInThroughApi('editor'), 'POST', '/editor/sources', body);
  await openEditorTool(page, 'Sources');
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();
  return name;
}

async function chooseEditorAction(page, item, label) {
  await openAsEditor(page, `/content/${item.id}`);
  await pressButton(page, 'Editor actions');
  await page.getByRole('button', { name: label }).click();
}

test('a previewed source is added, and its items reach a guest', async ({ page, otherPage }) => {
  const name = createUniqueWord();
  await openEditorTool(page, 'Sources');
  await pressButton(page, 'New source');
  await page.getByLabel('Feed address').fill(`${name}.example/feed.xml`);
  await pressButton(page, 'Preview');
  await expect(page.getByText('3 items found')).toBeVisible();

  await pressButton(page, 'Add');

  await page.getByRole('searchbox').fill(name);
  await expect(page.getByRole('button', { name })).toContainText('Active', { timeout: 20_000 });
  await openAsGuest(otherPage, '/', ['mamamoo']);
  await expect(otherPage.getByText(name)).toBeVisible();
});

test('an editor pauses a source', async ({ page }) => {
  const name = await openNewSource(page);

  await page.getByRole('switch', { name: 'Pause this source' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name })).toContainText('Paused');
});

test('an editor deletes a source', async ({ page }) => {
  await openNewSource(page);

  await pressButton(page, 'Delete source');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No matching source')).toBeVisible();
});

test('a link that an editor adds reaches a guest', async ({ page, otherPage }) => {
  const word = createUniqueWord();
  await openEditorTool(page, 'Add link');
  await page.getByRole('textbox', { name: 'Link' }).fill(`${word}.example/radio`);
  await pressButton(page, 'Fill in from the page');
  await expect(page.getByRole('button', { name: 'Remove MAMAMOO' })).toBeVisible();

  await pressButton(page, 'Publish');

  await expect(page.getByText('Link added to the feed')).toBeVisible();
  await openAsGuest(otherPage, '/', ['mamamoo']);
  await expect(otherPage.getByText(word)).toBeVisible();
});

test('a hidden item is unavailable until it is restored', async ({ page, otherPage }) => {
  const item = await createLink();
  await chooseEditorAction(page, item, 'Hide item');
  await pressButton(page, 'Hide');
  await expect(page.getByText('Item hidden')).toBeVisible();
  await openAsGuest(otherPage, `/content/${item.id}`);
  await expect(otherPage.getByText('No longer available')).toBeVisible();

  await openEditorTool(page, 'Hidden items');
  await pressButton(page.getByRole('article').filter({ hasText: item.title }), 'Restore');

  await expect(page.getByText('Item restored')).toBeVisible();
  await otherPage.reload();
  await expect(otherPage.getByRole('heading', { name: item.title })).toBeVisible();
});

test('an item whose artists are removed moves to Entertainment', async ({ page }) => {
  await chooseEditorAction(page, await createLink(), 'Change artists');

  await pressButton(page, 'Remove BTOB');
  await pressButton(page, 'Save');

  await expect(page.getByRole('link', { name: 'Entertainment', exact: true })).toBeVisible();
});

test('a story’s coverage leads to its official source', async ({ page }) => {
  const [report, notice] = await createStory();
  await openAsGuest(page, `/content/${report.id}`);
  await expect(page.getByText('Includes an official source')).toBeVisible();

  await page.getByRole('link', { name: notice.title }).click();

  await expect(page.getByRole('heading', { name: notice.title })).toBeVisible();
});

test('an editor splits an item from its story', async ({ page }) => {
  const [report] = await createStory();
  await chooseEditorAction(page, report, 'Split from story');

  await pressButton(page, 'Split');

  await expect(page.getByText('Split from its story', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Covered by/)).toBeHidden();
});
