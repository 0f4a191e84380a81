import { createFan, openAsFan } from './support/accounts';
import { expect, test } from './support/capture';
import { openAsGuest, seedStore } from './support/storage';

const NO_RESULTS = { artists: [], hashtags: [], fans: [], items: [], hasMoreItems: false };

test('search as a guest', async ({ page, capture, captureStates }) => {
  await seedStore(page, 'recentSearches', { queries: ['world tour', '아이유'] });
  await openAsGuest(page, '/search');
  await expect(page.getByText('Popular hashtags')).toBeVisible();
  await capture('search-suggestions');

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('nct');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('search-offline-artists');
  await page.context().setOffline(false);

  await page.getByRole('searchbox').fill('stadium');
  await expect(page.getByRole('heading', { name: 'Headlines' })).toBeVisible();
  await capture('search-guest');
  await captureStates('search', ['searchAll'], { emptyText: 'No results', emptyBody: NO_RESULTS });
});

test('search as a fan', async ({ page, capture, captureStates }) => {
  await createFan({ handlePrefix: 'jennie_ruby', bio: 'Here for every solo stage.' });
  await openAsFan(page, await createFan(), '/search');
  await page.getByRole('searchbox').fill('jennie');
  await expect(page.getByText('With Jennie')).toBeVisible();
  await capture('search-results');

  await page.getByText('Request an artist').scrollIntoViewIfNeeded();
  await capture('search-results-end');

  await page.getByRole('tab', { name: 'Headlines' }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('search-headlines');
  await captureStates('search-headlines', ['searchHeadlines'], { emptyText: 'No headlines' });
});
