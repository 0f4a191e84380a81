import { createFan, openAsFan } from './support/accounts';
import { expect, test } from './support/test';

async function saveFirstGif(page) {
  await openAsFan(page, await createFan({ artistIds: ['twice', 'entertainment'] }));
  await page.getByRole('tab', { name: 'GIFs' }).click();
  const card = page.getByRole('article').filter({ hasText: 'TWICE' }).first();
  const response = page.waitForResponse(/\/bookmarks$/);
  await card.getByRole('button', { name: 'Add to Saved' }).click();
  const { targetId } = (await response).request().postDataJSON();
  await page.goto('/saved');
  return page.getByTestId(`content-item-${targetId}`).filter({ visible: true });
}

test('a saved item is listed in Saved', async ({ page }) => {
  const savedCard = await saveFirstGif(page);

  await expect(savedCard.getByRole('button', { name: 'Remove from Saved' })).toBeVisible();
});

test('Saved filters by artist', async ({ page }) => {
  await saveFirstGif(page);

  await page.getByRole('tab', { name: 'Entertainment' }).click();

  await expect(page.getByText('Nothing saved for Entertainment')).toBeVisible();
});
