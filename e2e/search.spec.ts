import { createFan, openAsFan } from './support/accounts';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

test('a guest finds an artist in spite of a typo', async ({ page }) => {
  await openAsGuest(page, '/search');

  await page.getByRole('searchbox').fill('blakpink');
  await page.getByRole('link', { name: /^BLACKPINK 블랙핑크/ }).click();

  await expect(page).toHaveURL(/artists\/blackpink/);
});

test('a query whose result was opened is a recent search after a restart', async ({ page }) => {
  await openAsGuest(page, '/search');
  await page.getByRole('searchbox').fill('skz');
  await page.getByRole('link', { name: /^Stray Kids 스트레이/ }).click();
  await expect(page).toHaveURL(/artists\/stray-kids/);

  await page.goto('/search');

  await expect(page.getByRole('button', { name: 'Search for skz' })).toBeVisible();
});

test('a fan finds another fan by handle', async ({ page }) => {
  const [fan, otherFan] = await Promise.all([createFan(), createFan()]);
  await openAsFan(page, fan, '/search');

  await page.getByRole('searchbox').fill(`@${otherFan.handle}`);

  await expect(page.getByRole('link', { name: `@${otherFan.handle}` })).toBeVisible();
});
