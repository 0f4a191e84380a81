import { callApi, createFan, openAsFan, signInThroughApi, pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import { scrollToText } from './support/discover';
import { openEditorTool } from './support/editor';
import { failRequests, replyToRequests, stallRequests } from './support/network';
import { openAsGuest } from './support/storage';

async function findSampleGiveaway(title) {
  const { items } = await callApi(null, 'GET', '/giveaways');
  return items.find(giveaway => giveaway.title === title);
}

test('open giveaway', async ({ page, capture }) => {
  const { id } = await findSampleGiveaway('Signed album, 3 winners');
  await openAsGuest(page, `/giveaways/${id}`);
  await expect(page.getByRole('button', { name: 'Enter' })).toBeVisible();
  await capture('giveaway-open');
  await page.context().setOffline(true);
  await capture('giveaway-offline');
});

test('entered giveaway', async ({ page, capture }) => {
  const giveaway = await findSampleGiveaway('Signed album, 3 winners');
  await replyToRequests(page, /^\/giveaways\//, { ...giveaway, ownTicket: '7K3QD-9XM2A' });
  await openAsFan(page, await createFan(), `/giveaways/${giveaway.id}`);
  await scrollToText(page, /your time$/);
  await capture('giveaway-entered');
});

test('closed giveaway', async ({ page, capture }) => {
  const { id } = await findSampleGiveaway('Signed vinyl and poster');
  await openAsFan(page, await signInThroughApi('fan1'), `/giveaways/${id}`);
  await expect(page.getByText('Entries are closed')).toBeVisible();
  await capture('giveaway-closed');
});

test('giveaway while loading', async ({ page, capture }) => {
  const { id } = await findSampleGiveaway('Signed vinyl and poster');
  await stallRequests(page, /^\/giveaways/);
  await openAsGuest(page, `/giveaways/${id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('giveaway-loading');
});

test('giveaway after a failure', async ({ page, capture }) => {
  const { id } = await findSampleGiveaway('Signed vinyl and poster');
  await failRequests(page, /^\/giveaways/);
  await openAsGuest(page, `/giveaways/${id}`);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('giveaway-failed');
});

test('won giveaway', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/discover');
  await pressButton(page, 'You won! Claim your prize');
  await capture('giveaway-won');
  await pressButton(page, 'Claim your prize');
  await pressButton(page, 'Send');
  await capture('prize-claim-invalid');
});

test('past winners and verification', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan2'), '/discover');
  await pressButton(page, 'Past winners');
  const link = page.getByRole('link', { name: 'collector’s edition' });
  await expect(link).toBeVisible();
  await capture('past-winners');
  await link.click();
  await scrollToText(page, /your time$/);
  await capture('giveaway-drawn');
  await pressButton(page, /^Verify this draw/);
  await expect(page.getByText('This draw checks out')).toBeVisible();
  await capture('draw-verification');
  await scrollToText(page, 'The drawn order');
  await capture('draw-verification-order');

  await pressButton(page, 'Back');
  await replyToRequests(page, /\/tickets$/, { tickets: [] });
  await pressButton(page, /^Verify this draw/);
  await expect(page.getByText('This draw doesn’t check out')).toBeVisible();
  await capture('draw-verification-mismatch');
});

test('editor giveaways', async ({ page, capture }) => {
  await openEditorTool(page, 'Giveaways');
  await expect(page.getByRole('button', { name: 'Signed mini album' })).toBeVisible();
  await capture('editor-giveaways');
  await pressButton(page, /^Signed mini album/);
  await expect(page.getByText('Mark as sent')).toBeVisible();
  await capture('editor-giveaway-claims');
  await pressButton(page, 'Back');
  await pressButton(page, /^Signed vinyl/);
  await expect(page.getByText('Draw winners')).toBeVisible();
  await capture('editor-giveaway-closed');
  await pressButton(page, 'Back');
  await pressButton(page, 'New giveaway');
  await capture('editor-giveaway-form');
});
