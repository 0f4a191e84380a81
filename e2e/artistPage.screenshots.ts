import { openAsFan, pressButton, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { lengthenResponseText } from './support/longText';
import { failRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

const TABS = [
  { tab: 'feed', operationName: 'getFeed', emptyText: 'No stories yet' },
  { tab: 'albums', operationName: 'listAlbums', emptyText: 'No albums yet' },
  { tab: 'videos', operationName: 'listMusicVideos', emptyText: 'No music videos yet' },
  { tab: 'events', operationName: 'listEvents', emptyText: 'Nothing coming up' },
];

test.use({ timezoneId: 'America/Los_Angeles' });

test('artist page', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/artists/twice');
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('artist');

  await pressButton(page, 'Feed controls for TWICE');
  await capture('artist-feed-control');

  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Open Chat' }).click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await capture('artist-open-chat');
});

for (const { tab, operationName, emptyText } of TABS) {
  test(`artist page tab: ${tab}`, async ({ page, capture, captureStates }) => {
    // Leaving Open Chat keeps the tabs pinned, which shows the most rows.
    await openAsGuest(page, '/artists/bts?tab=chat');
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toBeHidden();
    await capture(`artist-${tab}`);

    await captureStates(`artist-${tab}`, [operationName, 'listPinnedAnnouncements'], { emptyText });
  });
}

for (const artistId of ['jungkook', 'entertainment']) {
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

test('album', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/artists/twice?tab=albums');
  await page.getByRole('link', { name: 'FANCY YOU' }).click();
  await expect(page.getByRole('link', { name: 'Watch FANCY' })).toBeVisible();
  await capture('album');

  await captureStates('album', ['getAlbum']);
});

test('music video', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/artists/twice?tab=videos');
  await page.getByRole('link', { name: 'FANCY Apr 22' }).click();
  // Without the list's copy of the video, the screen has its own load states.
  await page.reload();
  await expect(page.getByText('More music videos')).toBeVisible();
  await capture('music-video');

  await captureStates('music-video', ['listMusicVideos', 'getMusicVideo']);
});

test('artist page with long names', async ({ page, capture }) => {
  await lengthenResponseText(page);
  await openAsGuest(page, '/artists/aespa?tab=albums');
  const album = page.getByRole('link', { name: 'CROWN' }).first();
  await expect(album).toBeVisible();
  await capture('artist-long');

  await page.getByRole('tab', { name: 'Open Chat' }).click();
  await page.getByRole('tab', { name: 'Events' }).click();
  await capture('artist-events-long');

  await page.getByRole('tab', { name: 'Albums' }).click();
  await album.click();
  await expect(page.getByRole('heading', { name: 'Tracks' })).toBeVisible();
  await capture('album-long');
});
