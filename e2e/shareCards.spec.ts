import { readFile } from 'node:fs/promises';
import { callApi, createFan, openAsFan } from './support/accounts';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

// An image of one colour compresses to far less.
const MINIMUM_PNG_BYTES = 10_000;

// In a browser, the capture blocks the page while it redraws the whole document.
async function expectExportedPng(page) {
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Share image' }).click({ timeout: 60_000 });
  const bytes = await readFile(await (await download).path());
  expect(bytes.subarray(1, 4).toString()).toBe('PNG');
  expect(bytes.length).toBeGreaterThan(MINIMUM_PNG_BYTES);
}

test('a countdown is exported as an image', async ({ page }) => {
  await openAsGuest(page, '/', ['aespa']);

  await page.getByRole('button', { name: 'Share countdown' }).click();

  await expectExportedPng(page);
});

test('a post is exported as an image', async ({ page }) => {
  const fan = await createFan();
  const { items } = await callApi(fan, 'GET', '/posts?artistId=iu');
  await openAsFan(page, fan, `/posts/${items.at(-1).id}`);

  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: 'Share as image' }).click();

  await expectExportedPng(page);
});
