import { callApi } from './support/accounts';
import { expect, test } from './support/capture';
import { openAsEditor, openEditorTool } from './support/editor';
import { failRequests, replyToRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

const SOURCES_PATH = /^\/editor\/sources$/;
const HIDDEN_ITEMS_PATH = /^\/editor\/hidden-items$/;

async function listSampleNews() {
  return (await callApi(null, 'GET', '/feed?artists=bts&kind=news')).items;
}

async function getStoryPath() {
  const item = (await listSampleNews()).find(
    ({ additionalSourceCount }) => additionalSourceCount > 2,
  );
  return `/content/${item.id}`;
}

test('sources', async ({ page, capture }) => {
  await openEditorTool(page, 'Sources');
  await expect(page.getByRole('button', { name: 'Encore Ledger' })).toBeVisible();
  await capture('editor-sources');

  await page.getByRole('tab', { name: 'Failing' }).click();
  await page.getByRole('button', { name: 'Hongdae Notebook' }).click();
  await expect(page.getByLabel('Feed address')).toBeVisible();
  await capture('editor-source-failing');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Delete source' }).scrollIntoViewIfNeeded();
  await capture('editor-source-offline');
});

const STATES = [
  { name: 'loading', interceptRequests: stallRequests, role: 'progressbar', label: 'Loading' },
  { name: 'empty', interceptRequests: replyToRequests, role: 'heading', label: /^No/ },
  { name: 'failed', interceptRequests: failRequests, role: 'button', label: 'Retry' },
];

for (const { name, interceptRequests, role, label } of STATES) {
  test(`sources: ${name}`, async ({ page, capture }) => {
    await interceptRequests(page, SOURCES_PATH);
    await openEditorTool(page, 'Sources');
    await expect(page.getByRole(role, { name: label })).toBeVisible();
    await capture(`editor-sources-${name}`);
  });
}

test('new source', async ({ page, capture }) => {
  await openEditorTool(page, 'Sources');
  await page.getByRole('button', { name: 'New source' }).click();
  await page.getByLabel('Feed address').fill('https://night-owl.example/feed.xml');
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('3 items found')).toBeVisible();
  await capture('editor-source-preview');
});

test('add link', async ({ page, capture }) => {
  await openEditorTool(page, 'Add link');
  await page.getByRole('button', { name: 'Publish' }).click();
  await capture('editor-add-link-invalid');

  await page.getByRole('textbox', { name: 'Link' }).fill('https://night-owl.example/radio');
  await page.getByRole('button', { name: 'Fill in from the page' }).click();
  await expect(page.getByRole('button', { name: 'Change image' })).toBeVisible();
  await capture('editor-add-link');
});

test('hidden items', async ({ page, capture }) => {
  await replyToRequests(page, HIDDEN_ITEMS_PATH, {
    items: await listSampleNews(),
    nextCursor: null,
  });
  await openEditorTool(page, 'Hidden items');
  await expect(page.getByRole('button', { name: 'Restore' }).first()).toBeVisible();
  await capture('editor-hidden-items');
});

test('hidden items: empty', async ({ page, capture }) => {
  await replyToRequests(page, HIDDEN_ITEMS_PATH);
  await openEditorTool(page, 'Hidden items');
  await expect(page.getByText('Nothing is hidden')).toBeVisible();
  await capture('editor-hidden-items-empty');
});

test('item menu', async ({ page, capture }) => {
  await openAsEditor(page, await getStoryPath());
  await page.getByRole('button', { name: 'Editor actions' }).click();
  await capture('editor-item-menu');

  await page.getByRole('button', { name: 'Change artists' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('editor-item-artists');
});

test('story coverage', async ({ page, capture }) => {
  await openAsGuest(page, await getStoryPath());
  await page
    .getByText(/^Covered by/)
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
  await capture('story-coverage');
});
