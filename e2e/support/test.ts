import { test as base, expect } from '@playwright/test';
import { API_URL } from './addresses';

async function preparePage(page, pageErrors) {
  page.on('pageerror', error => pageErrors.push(error.message));
  await page.addInitScript(apiUrl => {
    globalThis.FANCHANT_API_URL = apiUrl;
    // NetInfo prefers this API, whose change event misses an emulated loss of the network.
    delete Navigator.prototype.connection;
  }, API_URL);
  return page;
}

export const test = base.extend({
  /** Fails the test when a page throws an uncaught error. */
  pageErrors: async ({ browserName: _ }, provide) => {
    const pageErrors = [];
    await provide(pageErrors);
    expect(pageErrors).toEqual([]);
  },
  page: async ({ page, pageErrors }, provide) => {
    await provide(await preparePage(page, pageErrors));
  },
  /** A second phone, with its own storage. */
  otherPage: async ({ browser, pageErrors }, provide) => {
    const context = await browser.newContext();
    await provide(await preparePage(await context.newPage(), pageErrors));
    await context.close();
  },
});

export { expect };
