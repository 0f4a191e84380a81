import { API_URL } from './support/addresses';
import { restartOffline } from './support/network';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

/** Returns a function that lists the API's record of each rendered card, from top to bottom. */
function trackCards(page) {
  const itemById = new Map();
  page.on('response', async response => {
    if (new URL(response.url()).pathname !== '/feed') return;
    const { items } = await response.json().catch(() => ({ items: [] }));
    for (const item of items) itemById.set(`content-item-${item.id}`, item);
  });

  return async function getCardItems() {
    const testIds = await page
      .getByRole('article')
      .evaluateAll(cards =>
        cards
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map(card => card.dataset.testid),
      );
    return testIds.map(testId => itemById.get(testId));
  };
}

async function selectFilter(page, name) {
  const response = page.waitForResponse(/\/feed\?.*kind=/);
  await page.getByRole('tab', { name }).click();
  const [firstItem] = (await (await response).json()).items;
  await expect(page.getByTestId(`content-item-${firstItem.id}`)).toBeVisible();
}

test('acceptance 1: a guest sees only items of the two picked artists', async ({ page }) => {
  const getCardItems = trackCards(page);
  await page.goto('/');

  await page.getByRole('checkbox', { name: 'TWICE', exact: true }).click();
  await page.getByRole('searchbox').fill('방탄');
  await page.getByRole('checkbox', { name: 'BTS', exact: true }).click();
  await page.getByRole('button', { name: 'Continue as guest' }).click();

  await expect(page.getByRole('article').nth(1)).toBeVisible();
  for (const item of await getCardItems()) {
    expect(item.artistIds).toContainEqual(expect.stringMatching(/^(twice|bts)$/));
  }
});

test('acceptance 2: GIFs shows only GIFs', async ({ page }) => {
  const getCardItems = trackCards(page);
  await openAsGuest(page);

  await selectFilter(page, 'GIFs');

  const mediaKinds = (await getCardItems()).map(item => item.mediaKind);
  expect(new Set(mediaKinds)).toEqual(new Set(['gif']));
});

test('acceptance 2: Popular orders cards by trendScore', async ({ page }) => {
  const getCardItems = trackCards(page);
  await page.setViewportSize({ width: 390, height: 3000 });
  await openAsGuest(page);

  await selectFilter(page, 'Popular');

  await expect(page.getByRole('article').nth(5)).toBeVisible();
  const scores = (await getCardItems()).map(item => item.trendScore);
  expect(scores).toEqual([...scores].sort((a, b) => b - a));
  expect(scores[0]).toBeGreaterThan(scores.at(-1));
});

test('onboarding requires an artist', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeDisabled();
});

test('a link opens its item on a fresh install', async ({ page, request }) => {
  const [item] = (await (await request.get(`${API_URL}/feed?artists=iu&kind=gif`)).json()).items;

  await page.goto(`/content/${item.id}`);

  await expect(page.getByRole('heading', { name: item.title })).toBeVisible();
});

test('Back from a link on a fresh install leads through onboarding to Home', async ({ page }) => {
  await page.goto('/artists/twice');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('checkbox', { name: 'TWICE', exact: true }).click();
  await page.getByRole('button', { name: 'Continue as guest' }).click();

  await expect(page.getByRole('tab', { name: 'All', selected: true })).toBeVisible();
});

test('a link to a tab on a fresh install opens it after onboarding', async ({ page }) => {
  await page.goto('/artists');

  await page.getByRole('checkbox', { name: 'TWICE', exact: true }).click();
  await page.getByRole('button', { name: 'Continue as guest' }).click();

  await expect(page.getByRole('heading', { name: 'Hot Artists' })).toBeVisible();
});

test('scrolling loads the next page', async ({ page }) => {
  await openAsGuest(page);
  await page.getByRole('article').first().hover();
  const nextPage = page.waitForResponse(/\/feed\?.*cursor=[^&]/);

  await page.mouse.wheel(0, 20_000);

  expect((await (await nextPage).json()).items).not.toHaveLength(0);
});

test('saved items survive a restart without a network', async ({ page }) => {
  await openAsGuest(page);
  const testId = await page.getByRole('article').first().getAttribute('data-testid');
  await page.waitForFunction(() => localStorage['fanchant.queries']?.includes('offlineFeedItems'));

  await restartOffline(page);

  await expect(page.getByText('Offline – showing saved items')).toBeVisible();
  await expect(page.getByTestId(testId)).toBeVisible();
});

test('a video plays inline on Content Detail', async ({ page }) => {
  await openAsGuest(page);
  await selectFilter(page, 'Videos');
  await page.getByRole('article').getByRole('link').first().click();

  await page.getByRole('button', { name: /^Play / }).click();

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});
