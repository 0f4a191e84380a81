import { createFan, openAsFan } from './support/accounts';
import { expect, test } from './support/capture';
import { openAsEditor } from './support/editor';
import { openAsGuest } from './support/storage';

test('overview', async ({ page, capture, captureStates }) => {
  await openAsEditor(page, '/editor');
  await expect(page.getByText('Open reports')).toBeVisible();
  await capture('editor-overview');
  await captureStates('editor-overview', ['getEditorOverview']);
});

test('overview as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/editor');
  await expect(page.getByText('For editors only')).toBeVisible();
  await capture('editor-overview-guest');
});

test('overview as a fan', async ({ page, capture }) => {
  await openAsFan(page, await createFan(), '/editor');
  await expect(page.getByText('For editors only')).toBeVisible();
  await capture('editor-overview-fan');
});
