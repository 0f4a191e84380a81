import { callApi, openAsFan, pressButton, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { openAsEditor, openEditorTool } from './support/editor';
import { createReportedFan } from './support/moderation';
import { failRequests, replyToRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

test('overview and reports', async ({ page, capture }) => {
  await openAsEditor(page, '/editor');
  await expect(page.getByText('Open reports')).toBeVisible();
  await capture('editor-overview');

  await pressButton(page, 'Reports');
  await expect(page.getByText('@cheap_tix_4u').first()).toBeVisible();
  await capture('editor-reports');

  await page
    .getByRole('button', { name: /reported (image|video)$/ })
    .first()
    .scrollIntoViewIfNeeded();
  await capture('editor-reports-post');

  await page.getByRole('button', { name: 'Suspend', exact: true }).first().click();
  await capture('editor-suspend');
});

test('editor mode as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/editor');
  await expect(page.getByText('For editors only')).toBeVisible();
  await capture('editor-guest');
});

test('empty reports queue', async ({ page, capture }) => {
  await replyToRequests(page, /^\/editor\/reports$/);
  await openEditorTool(page, 'Reports');
  await expect(page.getByText('No open reports')).toBeVisible();
  await capture('editor-reports-empty');
});

test('overview and reports while loading', async ({ page, capture }) => {
  await stallRequests(page, /^\/editor\//);
  await openAsEditor(page, '/editor');
  await expect(page.getByText('Articles', { exact: true })).toBeVisible();
  await capture('editor-overview-loading');

  await pressButton(page, 'Reports');
  await capture('editor-reports-loading');
});

test('overview and reports after a failure, then offline', async ({ page, capture }) => {
  await failRequests(page, /^\/editor\//);
  await openAsEditor(page, '/editor');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('editor-overview-failed');

  await pressButton(page, 'Reports');
  await expect(page.getByRole('tab', { name: 'Actioned' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('editor-reports-failed');

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Actioned' }).click();
  await capture('editor-reports-offline');
});

test('community lists', async ({ page, capture }) => {
  const editor = await signInThroughApi('editor');
  const fan = await createReportedFan();
  await callApi(editor, 'POST', `/editor/reports/${fan.id}/suspend`, {
    reason: 'Reselling tickets',
  });
  await openAsFan(page, editor, '/editor');

  for (const name of ['Suspended fans', 'Blocked terms', 'Feedback', 'Audit log']) {
    await pressButton(page, name);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(`editor-${name.toLowerCase().replace(' ', '-')}`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Blocked terms');
  await pressButton(page, 'New term');
  await capture('editor-blocked-term-form');
});
