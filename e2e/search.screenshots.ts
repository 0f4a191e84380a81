import { createFan, openAsFan } from './support/accounts';
import { expect, test } from './support/capture';
import { failRequests, stallRequests } from './support/network';
import { openAsGuest, seedStore } from './support/storage';

async function openSearchAsGuest(page) {
  await openAsGuest(page, '/search');
  await expect(page.getByText('Hot right now')).toBeVisible();
}

test('search as a guest', async ({ page, capture }) => {
  await seedStore(page, 'recentSearches', { queries: ['world tour', '아이유'] });
  await openSearchAsGuest(page);
  await capture('search-suggestions');

  await page.getByRole('searchbox').fill('Loossemble');
  await expect(page.getByText('No results')).toBeVisible();
  await capture('search-empty');

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('nct');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('search-offline');
});

test('search results', async ({ page, capture }) => {
  await createFan({ handlePrefix: 'jennie', bio: 'Here for every solo stage.' });
  await openAsFan(page, await createFan(), '/search');
  await page.getByRole('searchbox').fill('jennie');
  await expect(page.getByText('With Jennie')).toBeVisible();
  await capture('search-results');

  await page.getByText('Request an artist').scrollIntoViewIfNeeded();
  await capture('search-results-end');

  await page.getByRole('tab', { name: 'Headlines' }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('search-headlines');
});

test('search while loading', async ({ page, capture }) => {
  await stallRequests(page, /^\/search$/);
  await openSearchAsGuest(page);
  await page.getByRole('searchbox').fill('twice');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('search-loading');
});

test('search after a failure', async ({ page, capture }) => {
  await failRequests(page, /^\/search$/);
  await openSearchAsGuest(page);
  await page.getByRole('searchbox').fill('tour');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('search-failed');
});
