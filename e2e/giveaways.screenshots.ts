import { callApi, createFan, openAsFan, pressButton, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { scrollToText } from './support/discover';
import { lengthenResponseText } from './support/longText';
import { replyToRequests } from './support/network';
import { openAsGuest } from './support/storage';

async function findSampleGiveaway(title) {
  const { items } = await callApi(null, 'GET', '/giveaways');
  return items.find(giveaway => giveaway.title.includes(title));
}

test('open giveaway', async ({ page, capture, captureStates }) => {
  const { id } = await findSampleGiveaway('Signed album, 3 winners');
  await openAsGuest(page, `/giveaways/${id}`);
  await expect(page.getByRole('button', { name: 'Enter' })).toBeVisible();
  await capture('giveaway');

  await captureStates('giveaway', ['getGiveaway']);
});

test('giveaway with a long title', async ({ page, capture }) => {
  const { id } = await findSampleGiveaway('Signed album, 3 winners');
  await lengthenResponseText(page);
  await openAsGuest(page, `/giveaways/${id}`);
  await scrollToText(page, 'Open');
  await capture('giveaway-long');
});

test('entered giveaway', async ({ page, capture }) => {
  const giveaway = await findSampleGiveaway('Signed album, 3 winners');
  await replyToRequests(page, /\/entries$/, { ...giveaway, ownTicket: '7K3QD-9XM2A' });
  await openAsFan(page, await createFan(), `/giveaways/${giveaway.id}`);
  await pressButton(page, 'Enter');
  await capture('giveaway-entered');

  await scrollToText(page, 'A draw you can check');
  await capture('giveaway-rules');
});

test('closed giveaway', async ({ page, capture }) => {
  const { id } = await findSampleGiveaway('Signed vinyl and poster');
  await openAsFan(page, await signInThroughApi('fan1'), `/giveaways/${id}`);
  await expect(page.getByText('Entries are closed')).toBeVisible();
  await capture('giveaway-closed');
});

test('won giveaway', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/discover');
  await expect(page.getByRole('article').first()).toBeVisible();
  await scrollToText(page, 'Giveaways');
  await capture('featured-giveaways');

  await pressButton(page, 'You won! Claim your prize');
  await capture('giveaway-won');

  await pressButton(page, 'Claim your prize');
  await capture('prize-claim');

  await pressButton(page, 'Send');
  await capture('prize-claim-invalid');

  await page.context().setOffline(true);
  await capture('prize-claim-offline');
});

test('past winners', async ({ page, capture, captureStates }) => {
  await openAsGuest(page, '/discover');
  await pressButton(page, 'Past winners');
  await expect(page.getByRole('link', { name: 'collector’s edition' })).toBeVisible();
  await capture('past-winners');

  await captureStates('past-winners', ['listGiveaways'], { emptyText: 'No winners yet' });
});

test('draw verification', async ({ page, capture, captureStates }) => {
  const { id } = await findSampleGiveaway('collector’s edition');
  await openAsFan(page, await signInThroughApi('fan2'), `/giveaways/${id}`);
  await scrollToText(page, /your time$/);
  await capture('giveaway-drawn');

  await pressButton(page, /^Verify this draw/);
  await expect(page.getByText('This draw checks out')).toBeVisible();
  await capture('draw-verification');

  await scrollToText(page, 'The drawn order');
  await capture('draw-verification-order');

  await captureStates('draw-verification', ['getGiveawayTickets']);
});

test('draw verification of a changed ticket list', async ({ page, capture }) => {
  const { id } = await findSampleGiveaway('collector’s edition');
  await replyToRequests(page, /\/tickets$/, { tickets: [] });
  await openAsGuest(page, `/giveaways/${id}`);
  await pressButton(page, /^Verify this draw/);
  await expect(page.getByText('This draw doesn’t check out')).toBeVisible();
  await capture('draw-verification-mismatch');
});
