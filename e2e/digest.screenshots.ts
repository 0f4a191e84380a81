import { test } from './support/capture';
import { openAsGuest } from './support/storage';

test('digest', async ({ page, capture, captureStates }) => {
  await openAsGuest(page);
  await page.getByRole('button', { name: /While you were away/ }).click();
  await capture('digest');

  await page.getByRole('button', { name: 'Back to my feed' }).scrollIntoViewIfNeeded();
  await capture('digest-end');

  await captureStates('digest', ['getDigest'], {
    emptyText: 'You didn’t miss a thing',
    emptyBody: { sections: [] },
  });
});
