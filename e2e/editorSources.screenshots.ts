import { callApi, pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import { openAsEditor, openEditorTool } from './support/editor';
import { replyToRequests } from './support/network';

const LONG_HANGUL_TITLE =
  '방탄소년단, 서울 월드컵경기장 앙코르 콘서트 전석 매진에 추가 공연 확정… 전 세계 생중계도 예고';

async function listSampleNews() {
  return (await callApi(null, 'GET', '/feed?artists=bts&kind=news')).items;
}

test('sources', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Sources');
  await expect(page.getByRole('button', { name: 'Encore Ledger' })).toBeVisible();
  await capture('editor-sources');
  await captureStates('editor-sources', ['listSources'], { emptyText: 'No sources yet' });
});

test('source form', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, /^Failing sources/);
  await expect(page.getByRole('button', { name: 'Hongdae Notebook' })).toBeVisible();
  await capture('editor-sources-failing');

  await pressButton(page, /^Hongdae Notebook/);
  await expect(page.getByLabel('Feed address')).toBeVisible();
  await capture('editor-source-form');
  await page.getByRole('button', { name: 'Delete source' }).scrollIntoViewIfNeeded();
  await capture('editor-source-form-end');
  await captureStates('editor-source-form', ['getSource']);

  await pressButton(page, 'Back');
  await pressButton(page, 'New source');
  await page.getByLabel('Feed address').fill('https://night-owl.example/feed.xml');
  await pressButton(page, 'Preview');
  await expect(page.getByText('3 items found')).toBeVisible();
  await capture('editor-source-preview');
});

test('add link', async ({ page, capture }) => {
  await openEditorTool(page, 'Add link');
  await pressButton(page, 'Publish');
  await capture('editor-add-link-invalid');

  await page.getByRole('textbox', { name: 'Link' }).fill('https://night-owl.example/radio');
  await pressButton(page, 'Fill in from the page');
  await expect(page.getByRole('button', { name: 'Change image' })).toBeVisible();
  await capture('editor-add-link');
});

test('hidden items', async ({ page, capture, captureStates }) => {
  const [firstItem, ...otherItems] = await listSampleNews();
  const items = [{ ...firstItem, title: LONG_HANGUL_TITLE }, ...otherItems];
  await replyToRequests(page, /^\/editor\/hidden-items$/, { items, nextCursor: null });
  await openEditorTool(page, 'Hidden items');
  await expect(page.getByText(LONG_HANGUL_TITLE)).toBeVisible();
  await capture('editor-hidden-items');
  await captureStates('editor-hidden-items', ['listHiddenItems'], {
    emptyText: 'Nothing is hidden',
  });
});

test('item corrections', async ({ page, capture }) => {
  const story = (await listSampleNews()).find(item => item.additionalSourceCount > 2);
  await openAsEditor(page, `/content/${story.id}`);
  await page
    .getByText(/^Covered by/)
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
  await capture('story-coverage');

  await pressButton(page, 'Editor actions');
  await capture('editor-item-menu');

  await pressButton(page, /^Change artists/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('editor-item-artists');
  await page.context().setOffline(true);
  await capture('editor-item-artists-offline');
});
