import { openAsFan, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { openEditorTool } from './support/editor';
import { failRequests, replyToRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

const ARTISTS_TAB_PATHS = /^\/(artists|songs|events|announcements)$/;

test.use({ timezoneId: 'America/Los_Angeles' });

/** Without container, the browser also scrolls the clipped views around the screen. */
function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView({ container: 'nearest' }));
}

test('artists tab', async ({ page, capture }) => {
  await openAsGuest(page, '/artists');
  await expect(page.getByRole('link', { name: 'Number 1,' })).toBeVisible();
  await capture('artists');

  await page
    .getByRole('radio', { name: /, 0\sevents/ })
    .first()
    .click();
  await scrollToTop(page.getByRole('heading', { name: 'Calendar' }));
  await capture('artists-calendar-empty-day');

  await page.getByRole('tab', { name: 'All artists' }).click();
  await page
    .getByRole('radio', { name: /, [2-4] events/ })
    .last()
    .click();
  await scrollToTop(page.getByRole('heading', { name: 'Calendar' }));
  await capture('artists-calendar');

  await scrollToTop(page.getByRole('heading', { name: 'Directory' }));
  await capture('artists-directory-preview');

  await page.context().setOffline(true);
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, -3000);
  await capture('artists-offline');
});

for (const title of ['Hot Artists', 'Songs', 'Directory']) {
  test(`see all: ${title}`, async ({ page, capture }) => {
    await openAsGuest(page, '/artists');
    await page.getByRole('button', { name: `See all: ${title}` }).click();
    await capture(`artists-${title.toLowerCase().replace(' ', '-')}`);
  });
}

test('artists tab while loading', async ({ page, capture }) => {
  await stallRequests(page, ARTISTS_TAB_PATHS);
  await openAsGuest(page, '/artists');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await capture('artists-loading');
});

test('artists tab after a failure', async ({ page, capture }) => {
  await failRequests(page, ARTISTS_TAB_PATHS);
  await openAsGuest(page, '/artists');
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await capture('artists-failed');
});

test('artists tab without songs or events', async ({ page, capture }) => {
  await replyToRequests(page, /^\/(songs|events|announcements)$/);
  await openAsGuest(page, '/artists');
  await expect(page.getByText('The chart is warming up')).toBeVisible();
  await capture('artists-empty');
});

test('artist page', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/artists/twice');
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('artist-feed');

  await page.getByRole('tab', { name: 'Albums' }).click();
  await capture('artist-albums');

  await page.mouse.wheel(0, 600);
  for (const name of ['Videos', 'Events', 'Open Chat']) {
    await page.getByRole('tab', { name }).click();
    await capture(`artist-${name.toLowerCase().replace(' ', '-')}`);
  }
});

for (const artistId of ['blackpink', 'jungkook', 'entertainment']) {
  test(`artist page as a guest: ${artistId}`, async ({ page, capture }) => {
    await openAsGuest(page, `/artists/${artistId}?tab=albums`);
    await expect(page.getByRole('tab', { name: 'Albums' })).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await capture(`artist-${artistId}`);
  });
}

test('artist page while loading', async ({ page, capture }) => {
  await stallRequests(page, /^\/artists/);
  await openAsGuest(page, '/artists/aespa');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('artist-loading');
});

test('artist page after a failure', async ({ page, capture }) => {
  await failRequests(page, /^\/artists/);
  await openAsGuest(page, '/artists/aespa');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('artist-failed');
});

test('artist page tabs while loading', async ({ page, capture }) => {
  await stallRequests(page, /^\/artists\/aespa/);
  await openAsGuest(page, '/artists/aespa?tab=albums');
  await expect(page.getByRole('tab', { name: 'Albums' })).toBeVisible();
  await capture('artist-albums-loading');

  await page.getByRole('tab', { name: 'Open Chat' }).click();
  await capture('artist-open-chat-loading');
});

test('artist page tabs after a failure', async ({ page, capture }) => {
  await failRequests(page, /\/(albums|open-chat)$/);
  await replyToRequests(page, /\/music-videos$/);
  await openAsGuest(page, '/artists/stray-kids?tab=albums');
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await capture('artist-albums-failed');

  await page.getByRole('tab', { name: 'Videos' }).click();
  await capture('artist-videos-empty');

  await page.getByRole('tab', { name: 'Open Chat' }).click();
  await expect(page.getByText('Couldn’t load the chat')).toBeVisible();
  await capture('artist-open-chat-failed');

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Feed' }).click();
  await capture('artist-offline');
});

test('album and music video', async ({ page, capture }) => {
  await openAsGuest(page, '/artists/twice?tab=albums');
  await page.getByRole('link', { name: 'FANCY YOU' }).click();
  await expect(page.getByRole('link', { name: 'Watch FANCY' })).toBeVisible();
  await capture('album');

  await page.getByRole('link', { name: 'Watch FANCY' }).click();
  await expect(page.getByRole('button', { name: 'Play FANCY' })).toBeVisible();
  await capture('music-video');
});

test('album while loading', async ({ page, capture }) => {
  await stallRequests(page, /^\/albums\//);
  await openAsGuest(page, '/artists/twice?tab=albums');
  await page.getByRole('link', { name: 'FANCY YOU' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('album-loading');
});

test('comeback countdown', async ({ page, capture }) => {
  await openAsGuest(page);
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await capture('home-countdown');
});

test('editor announcements', async ({ page, capture }) => {
  await openEditorTool(page, 'Announcements');
  await expect(page.getByRole('button', { name: 'Encore shows' })).toBeVisible();
  await capture('editor-announcements');

  await page.getByRole('button', { name: 'New announcement' }).click();
  await page.getByRole('button', { name: 'Pin', exact: true }).click();
  await capture('editor-announcement-form-invalid');
});

test('editor events', async ({ page, capture }) => {
  await openEditorTool(page, 'Events');
  await expect(page.getByRole('button', { name: 'aespa comeback' })).toBeVisible();
  await capture('editor-events');

  await page.getByRole('button', { name: 'aespa comeback' }).click();
  await capture('editor-event-form');
});

test('editor albums', async ({ page, capture }) => {
  await openEditorTool(page, 'Albums');
  await page.getByRole('searchbox').fill('아이유');
  await page.getByRole('link', { name: 'IU', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Single' })).toBeVisible();
  await capture('editor-albums');

  await page.getByRole('button', { name: 'Single' }).click();
  await expect(page.getByRole('button', { name: 'Change cover' })).toBeVisible();
  await capture('editor-album-form');

  await page.getByRole('button', { name: 'Delete album' }).scrollIntoViewIfNeeded();
  await capture('editor-album-form-tracks');
});
