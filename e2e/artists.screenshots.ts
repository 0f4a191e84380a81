import { pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import { scrollToText } from './support/discover';
import { lengthenResponseText } from './support/longText';
import { openAsGuest } from './support/storage';

test.use({ timezoneId: 'America/Los_Angeles' });

test('artists tab', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/artists');
  await expect(page.getByRole('link', { name: 'Number 1,' }).first()).toBeVisible();
  await capture('artists');

  await captureStates('artists', ['listArtists']);
});

test('artists tab sections', async ({ page, captureStates }) => {
  await openAsGuest(page, '/artists');
  await expect(page.getByText('Pinned').first()).toBeVisible();

  await captureStates('artists-sections', ['listSongs', 'listEvents'], {
    emptyText: 'The chart is warming up',
  });
});

test('calendar', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/artists');
  await expect(page.getByRole('radio', { name: /, [1-9]\sevent/ }).first()).toBeAttached();
  await page
    .getByRole('radio', { name: /, 0\sevents/ })
    .first()
    .click();
  await scrollToText(page, 'Calendar');
  await capture('calendar-empty-day');

  await scrollToText(page, 'Directory');
  await capture('directory-preview');

  await page.getByRole('tab', { name: 'All artists' }).click();
  await page
    .getByRole('radio', { name: /, [2-4]\sevents/ })
    .last()
    .click();
  await scrollToText(page, 'Calendar');
  await capture('calendar');

  await captureStates('calendar', ['listEvents'], { emptyText: 'Nothing this month' });
});

test('hot artists', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/artists');
  await pressButton(page, 'See all: Hot Artists');
  await capture('hot-artists');

  await captureStates('hot-artists', ['listArtists'], { emptyText: 'The chart is warming up' });
});

test('songs', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/artists');
  await pressButton(page, 'See all: Songs');
  await capture('songs');

  await captureStates('songs', ['listSongs'], { emptyText: 'The chart is warming up' });
});

test('directory', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/artists');
  await pressButton(page, 'See all: Directory');
  await capture('directory');

  await page.getByRole('searchbox').fill('Not an artist');
  await capture('directory-empty');

  await pressButton(page, 'Clear search');
  await captureStates('directory', ['listArtists']);
});

test('charts with long names', async ({ page, capture }) => {
  await lengthenResponseText(page);
  await openAsGuest(page, '/artists');
  await expect(page.getByRole('link', { name: 'Number 1,' }).first()).toBeVisible();
  await capture('artists-long');

  await pressButton(page, 'See all: Hot Artists');
  await capture('hot-artists-long');
});

test('comeback countdown', async ({ page, capture }) => {
  await openAsGuest(page);
  await page.getByRole('switch', { name: 'Remind me' }).first().click();
  await capture('home-countdown');
});
