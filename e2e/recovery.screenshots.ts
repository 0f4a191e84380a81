import { expect, test } from './support/capture';
import { openAsGuest, seedStore } from './support/storage';

test('recovery screen', async ({ page, capture }) => {
  // events=null causes a render error, which React logs.
  await page.addInitScript(() => {
    console.error = () => {};
  });
  await seedStore(page, 'reminders', { events: null });

  await openAsGuest(page);

  await expect(page.getByRole('button', { name: 'Restart Fanchant' })).toBeVisible();
  await capture('recovery');
});
