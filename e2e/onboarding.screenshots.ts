import { expect, test } from './support/capture';

test('onboarding', async ({ page, capture, captureStates }) => {
  await page.goto('/');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('onboarding-unselected');

  await page.getByRole('checkbox').first().click();
  await capture('onboarding');

  await page.getByRole('searchbox').fill('zzzz');
  await capture('onboarding-no-match');

  await page.getByRole('searchbox').clear();
  await captureStates('onboarding', ['listArtists']);
});
