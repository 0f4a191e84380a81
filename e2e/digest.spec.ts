import { openAsGuest, seedStore } from './support/storage';
import { expect, test } from './support/test';

async function openDigest(page) {
  const lastActiveAt = new Date(Date.now() - 24 * 60 * 60 * 1000).toISOString();
  await seedStore(page, 'absence', { lastActiveAt });
  await openAsGuest(page, '/', ['twice', 'bts']);
  await page.getByRole('button', { name: /While you were away/ }).click();
}

test('a returning guest gets a section for each artist', async ({ page }) => {
  await openDigest(page);

  await expect(page.getByRole('link', { name: /^(TWICE|BTS) \d+ new$/ })).toHaveCount(2);
});

test('Home stops offering a digest that was read', async ({ page }) => {
  await openDigest(page);

  await page.getByRole('button', { name: 'Back to my feed' }).click();

  await expect(page.getByRole('article').first()).toBeVisible();
  await expect(page.getByText('While you were away')).toHaveCount(0);
});
