import { callApi, createFan, openAsFan } from './support/accounts';
import { createEvent } from './support/artists';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

test('acceptance 10: a birthday’s date shows its title and artist', async ({ page }) => {
  await page.clock.install({ time: '2027-10-15T12:00:00Z' });
  await openAsGuest(page, '/artists');
  await page.getByRole('button', { name: 'Next month' }).click();

  await page.getByRole('radio', { name: /^November 9, [1-9]/ }).click();

  await expect(page.getByRole('link', { name: 'Momo’s birthday' })).toContainText('TWICE');
});

test('acceptance 11: Entertainment lists an item about an uncovered artist', async ({ page }) => {
  const { items } = await callApi(null, 'GET', '/feed?artists=entertainment');
  const item = items.find(({ artistIds }) => artistIds.length === 1);
  await openAsGuest(page, '/artists');

  await page.getByRole('link', { name: 'Entertainment', exact: true }).click();

  await expect(page.getByTestId(`content-item-${item.id}`)).toContainText(item.title);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });
  test.beforeEach(({ page }) => page.clock.install({ time: '2027-03-02T12:00:00Z' }));

  test('a comeback at 13:00 KST is on the evening before', async ({ page }) => {
    const event = await createEvent({ artistId: 'kard', date: '2027-03-12', time: '13:00' });
    await openAsGuest(page, '/artists', ['kard']);

    await page.getByRole('radio', { name: 'March 11,' }).click();

    await expect(page.getByRole('link', { name: event.title })).toContainText(
      '8:00 PM your time · 1:00 PM KST',
    );
  });

  test('a birthday stays on its date', async ({ page }) => {
    await openAsGuest(page, '/artists');

    await page.getByRole('radio', { name: 'March 24,' }).click();

    await expect(page.getByRole('link', { name: 'Mina’s birthday' })).toBeVisible();
  });
});

test('a guest goes from the directory to an album and plays a track’s video', async ({ page }) => {
  await page.route(/\/embed\//, route =>
    route.fulfill({ contentType: 'text/html', body: 'Player' }),
  );
  await openAsGuest(page, '/artists');
  await page.getByRole('button', { name: 'See all: Directory' }).click();
  await page.getByRole('searchbox').fill('트와이스');
  await page.getByRole('link', { name: 'TWICE', exact: true }).click();

  await page.getByRole('tab', { name: 'Albums' }).click();
  await page.getByRole('link', { name: 'FANCY YOU' }).click();
  await page.getByRole('link', { name: 'Watch FANCY' }).click();
  await page.getByRole('button', { name: 'Play FANCY' }).click();

  await expect(page.frameLocator('iframe').getByText('Player')).toBeVisible();
});

test('a follow on the Artist Page is saved to the account', async ({ page }) => {
  const fan = await createFan();
  await openAsFan(page, fan, '/artists/day6');

  await page.getByRole('button', { name: 'Follow DAY6' }).click();

  await expect
    .poll(async () => (await callApi(fan, 'GET', '/me')).followedArtistIds)
    .toContain('day6');
});

test('the tabs stay in position when Open Chat closes', async ({ page }) => {
  await openAsGuest(page, '/artists/twice?tab=chat');
  const feedTab = page.getByRole('tab', { name: 'Feed' });
  const { y: expectedY } = await feedTab.boundingBox();

  await feedTab.click();

  await expect(page.getByRole('article').first()).toBeInViewport();
  expect((await feedTab.boundingBox()).y).toBe(expectedY);
});

test('a pinned tab opens at its first row', async ({ page }) => {
  const { items: albums } = await callApi(null, 'GET', '/artists/twice/albums');
  await openAsGuest(page, '/artists/twice');
  await page.getByRole('article').first().hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('heading', { name: 'TWICE', exact: true })).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Albums' }).click();

  await expect(page.getByRole('link', { name: albums[0].title })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading', { name: 'TWICE', exact: true })).not.toBeInViewport();
});
