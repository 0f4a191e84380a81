import { pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import { openEditorTool } from './support/editor';

test.use({ timezoneId: 'America/Los_Angeles' });

test('articles', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Articles');
  await expect(page.getByText('Scheduled')).toBeVisible();
  await capture('editor-articles');

  await pressButton(page, /packing list/);
  await expect(page.getByLabel('Title')).toBeVisible();
  await capture('editor-article-form');
  await page.getByRole('button', { name: 'Delete article' }).scrollIntoViewIfNeeded();
  await capture('editor-article-form-end');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await capture('editor-article-preview');
  await captureStates('editor-article-form', ['getEditorArticle']);

  await pressButton(page, 'Back');
  await captureStates('editor-articles', ['listEditorArticles'], { emptyText: 'No articles yet' });
});

test('trending notes', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Trending notes');
  await expect(page.getByText('No. 1', { exact: true })).toBeVisible();
  await capture('editor-trending-notes');

  await pressButton(page, /No\. 1\b/);
  await expect(page.getByLabel('Editor’s note')).toBeVisible();
  await capture('editor-trending-note-form');
  await page.context().setOffline(true);
  await capture('editor-trending-note-form-offline');
  await page.context().setOffline(false);

  await pressButton(page, 'Back');
  await captureStates('editor-trending-notes', ['listUnfilteredTrendingItems'], {
    emptyText: 'Nothing is trending yet',
  });
});

test('giveaways', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Giveaways');
  await expect(page.getByRole('button', { name: 'Signed mini album' })).toBeVisible();
  await capture('editor-giveaways');

  await pressButton(page, 'New giveaway');
  await capture('editor-giveaway-form');
  await page.getByText('The app stores require').scrollIntoViewIfNeeded();
  await capture('editor-giveaway-form-end');

  await pressButton(page, 'Back');
  await captureStates('editor-giveaways', ['listEditorGiveaways'], {
    emptyText: 'No giveaways yet',
  });
});

test('one giveaway', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Giveaways');
  await pressButton(page, /^Signed mini album/);
  await expect(page.getByText('Mark as sent')).toBeVisible();
  await capture('editor-giveaway-claims');

  await pressButton(page, 'Back');
  await pressButton(page, /^Signed vinyl/);
  await expect(page.getByText('Draw winners')).toBeVisible();
  await capture('editor-giveaway-closed');
  await captureStates('editor-giveaway', ['getEditorGiveaway']);
});

test('form of an opened giveaway', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Giveaways');
  await pressButton(page, /^Signed mini album/);
  await pressButton(page, 'Edit giveaway');
  await expect(page.getByText('The rest is locked')).toBeVisible();
  await capture('editor-giveaway-form-locked');
  await captureStates('editor-giveaway-form', ['getEditorGiveaway']);
});

test('announcements', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Announcements');
  await expect(page.getByRole('button', { name: 'Encore shows' })).toBeVisible();
  await capture('editor-announcements');

  await pressButton(page, 'New announcement');
  await pressButton(page, 'Pin');
  await capture('editor-announcement-form-invalid');

  await pressButton(page, 'Back');
  await pressButton(page, /Encore shows/);
  await expect(page.getByRole('button', { name: 'Delete announcement' })).toBeVisible();
  await capture('editor-announcement-form');
  await captureStates('editor-announcement-form', ['getEditorAnnouncement']);

  await pressButton(page, 'Back');
  await captureStates('editor-announcements', ['listEditorAnnouncements'], {
    emptyText: 'Nothing announced yet',
  });
});

test('events', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Events');
  await expect(page.getByRole('button', { name: 'aespa comeback' })).toBeVisible();
  await capture('editor-events');

  await pressButton(page, /aespa comeback/);
  await expect(page.getByLabel('Title')).toBeVisible();
  await capture('editor-event-form');
  await captureStates('editor-event-form', ['getEditorEvent']);

  await pressButton(page, 'Back');
  await captureStates('editor-events', ['listEditorEvents'], { emptyText: 'No upcoming events' });
});
