import { callApi, createFan, createUniqueHandle, openAsFan, pressButton } from './support/accounts';
import { scrollUntilRendered } from './support/discover';
import { openEditorTool } from './support/editor';
import { pickSampleMedia } from './support/media';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

// A new score snapshot can reorder the items during a test, so no test relies on a position.

async function openTrending(page) {
  await openAsGuest(page, '/discover');
  await page.getByRole('tab', { name: 'Trending' }).click();
}

test('a hashtag on Trending lists the items that have it', async ({ page }) => {
  await openTrending(page);
  const topCard = page.getByTestId(/^trending-item-/).first();
  const itemId = (await topCard.getAttribute('data-testid')).replace('trending-item-', '');

  await topCard.getByRole('link', { name: /^#/ }).first().click();
  await page.waitForURL(/hashtags/);

  const resultCard = page.getByTestId(`content-item-${itemId}`);
  await scrollUntilRendered(page, resultCard);
  await expect(resultCard).toBeVisible();
});

test('Hashtag Results shows matching posts to a signed-in fan', async ({ page }) => {
  const fan = await createFan();
  const { items } = await callApi(fan, 'GET', '/posts?hashtag=concertdiary');
  await openAsFan(page, fan, '/hashtags/ConcertDiary');

  await page.getByRole('tab', { name: 'Fan posts' }).click();

  await expect(page.getByRole('article').first()).toContainText(items[0].author.handle);
});

/** Publishes an article through Editor mode, and resolves to its title. */
async function publishArticle(page) {
  const title = `Notes on ${createUniqueHandle('encores')}`;
  await openEditorTool(page, 'Articles');
  await pressButton(page, 'New article');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Story').fill('## The last song\n\nEveryone <b>sings</b> along.');
  await page.getByRole('radio', { name: 'Published' }).click();
  await pickSampleMedia(page.getByRole('button', { name: 'Add cover' }), 'stage_1.jpg');
  await expect(page.getByRole('button', { name: 'Change cover' })).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByText('Article published')).toBeVisible();
  return title;
}

test('a published article opens from Featured', async ({ page, otherPage }) => {
  const title = await publishArticle(page);

  await openAsGuest(otherPage, '/discover');
  await otherPage.getByRole('link', { name: title }).click();

  await expect(otherPage.getByRole('heading', { name: 'The last song' })).toBeVisible();
  await expect(otherPage.getByText('Everyone <b>sings</b> along.')).toBeVisible();
});

test('a deleted article is no longer available', async ({ page, otherPage }) => {
  const title = await publishArticle(page);
  const { items } = await callApi(null, 'GET', '/articles');
  const { id } = items.find(article => article.title === title);

  await pressButton(page, new RegExp(title));
  await pressButton(page, 'Delete article');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Article deleted')).toBeVisible();

  await openAsGuest(otherPage, `/articles/${id}`);
  await expect(otherPage.getByText('No longer available')).toBeVisible();
});

test('an editor’s note appears on Trending', async ({ page, otherPage }) => {
  const note = `Stay for ${createUniqueHandle('the_bridge')}`;
  await openEditorTool(page, 'Trending notes');
  await pressButton(page, /No\. 3\b/);

  await page.getByLabel('Editor’s note').fill(note);
  await pressButton(page, 'Save');

  await expect(page.getByText('Note saved')).toBeVisible();
  await openTrending(otherPage);
  await scrollUntilRendered(otherPage, otherPage.getByText(note));
  await expect(otherPage.getByText(note)).toBeVisible();
});
