import { callApi, createFan, createUniqueHandle, openAsFan, pressButton } from './support/accounts';
import { createClosedGiveaway, createDrawnGiveaway, createOpenGiveaway } from './support/discover';
import { openEditorTool } from './support/editor';
import { replyToRequests } from './support/network';
import { openAsGuest } from './support/storage';
import { expect, test } from './support/test';

const DELIVERY_DETAILS = {
  recipientName: 'Alex Sample',
  address: '12 Example Street',
  country: 'Canada',
  phoneNumber: '+1 555 0142',
};

async function openEditorGiveaway(page, giveaway) {
  await openEditorTool(page, 'Giveaways');
  await pressButton(page, new RegExp(giveaway.title));
}

test('acceptance 9: a second entry shows "Already entered" and adds nothing', async ({
  page,
  otherPage,
}) => {
  const [fan, giveaway] = await Promise.all([createFan(), createOpenGiveaway()]);
  const path = `/giveaways/${giveaway.id}`;
  await openAsFan(page, fan, path);
  await openAsFan(otherPage, fan, path);
  await expect(otherPage.getByRole('button', { name: 'Enter', exact: true })).toBeVisible();

  await pressButton(page, 'Enter');
  await pressButton(page, 'Already entered');
  await pressButton(otherPage, 'Enter');

  await expect(otherPage.getByRole('button', { name: 'Already entered' })).toBeVisible();
  expect((await callApi(null, 'GET', path)).entryCount).toBe(1);
});

test('a giveaway that an editor opens appears in Featured', async ({ page, otherPage }) => {
  const title = `Signed ${createUniqueHandle('poster')}`;
  await openEditorTool(page, 'Giveaways');
  await pressButton(page, 'New giveaway');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Prize', { exact: true }).fill('A signed tour poster.');
  await pressButton(page, 'Save');

  await pressButton(page, new RegExp(title));
  await pressButton(page, 'Open for entries');
  await pressButton(page, 'Open');

  await expect(page.getByText('Fans can now enter')).toBeVisible();
  await openAsGuest(otherPage, '/discover');
  await otherPage.getByRole('link', { name: title }).click();
  await expect(otherPage.getByText('Apple and Google are not sponsors')).toBeVisible();
});

test('an editor’s draw lists the winner', async ({ page }) => {
  const fan = await createFan();
  await openEditorGiveaway(page, await createClosedGiveaway([fan]));

  await pressButton(page, 'Draw winners');
  await pressButton(page, 'Draw');

  await expect(page.getByText(`@${fan.handle}`)).toBeVisible();
});

test('a winner claims the prize', async ({ page }) => {
  const fan = await createFan();
  const giveaway = await createDrawnGiveaway([fan]);
  await openAsFan(page, fan, `/giveaways/${giveaway.id}`);

  await pressButton(page, 'Claim your prize');
  await page.getByLabel('Full name').fill(DELIVERY_DETAILS.recipientName);
  await page.getByLabel('Address').fill(DELIVERY_DETAILS.address);
  await page.getByLabel('Country').fill(DELIVERY_DETAILS.country);
  await page.getByLabel('Phone number').fill('(+1) 555 0142');
  await pressButton(page, 'Send');

  await expect(page.getByText('Prize claimed')).toBeVisible();
});

test('marking a prize as sent erases the delivery details', async ({ page }) => {
  const fan = await createFan();
  const giveaway = await createDrawnGiveaway([fan]);
  await callApi(fan, 'PUT', `/giveaways/${giveaway.id}/claim`, DELIVERY_DETAILS);
  await openEditorGiveaway(page, giveaway);
  await expect(page.getByText(DELIVERY_DETAILS.address)).toBeVisible();

  await pressButton(page, 'Mark as sent');
  await pressButton(page, 'Yes, it’s sent');

  await expect(page.getByText(DELIVERY_DETAILS.address)).toBeHidden();
});

test('a repeat is a draft that can be deleted', async ({ page }) => {
  const giveaway = await createOpenGiveaway();
  await openEditorGiveaway(page, giveaway);

  await pressButton(page, 'Repeat next week');
  await expect(page.getByRole('button', { name: 'Open for entries' })).toBeVisible();
  await pressButton(page, 'Delete giveaway');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: giveaway.title })).toHaveCount(1);
});

test('the phone verifies a draw and ranks the fan’s ticket', async ({ page }) => {
  const fans = await Promise.all([createFan(), createFan()]);
  const giveaway = await createDrawnGiveaway(fans);
  const runnerUp = fans.find(fan => !giveaway.winnerIds.includes(fan.id));
  await openAsFan(page, runnerUp, `/giveaways/${giveaway.id}`);

  await pressButton(page, /^Verify this draw/);

  await expect(page.getByText('This draw checks out')).toBeVisible();
  await expect(page.getByText('Your ticket came out number 2 of 2')).toBeVisible();
});

test('the phone rejects a ticket list that has changed', async ({ page }) => {
  const { items } = await callApi(null, 'GET', '/giveaways?status=drawn');
  await replyToRequests(page, /\/tickets$/, { tickets: ['ZZZZZ-ZZZZZ'] });
  await openAsGuest(page, `/giveaways/${items[0].id}`);

  await pressButton(page, /^Verify this draw/);

  await expect(page.getByText('This draw doesn’t check out')).toBeVisible();
});
