import { callApi, createFan, openAsFan, pressButton } from './support/accounts';
import { expect, test } from './support/test';

async function openFeed(page) {
  const fan = await createFan({ artistIds: ['bts'] });
  const { items } = await callApi(fan, 'GET', '/feed?kind=news');
  const item = items.find(({ sourceType }) => sourceType === 'news');
  await openAsFan(page, fan);
  await page.getByRole('tab', { name: 'News' }).click();
  const card = page.getByTestId(`content-item-${item.id}`);
  await expect(card).toBeVisible();
  return { item, card };
}

test('muting a source removes its card', async ({ page }) => {
  const { card } = await openFeed(page);

  await card.getByRole('link').first().click({ delay: 1_500 });
  await pressButton(page, 'For a day');

  await expect(card).toHaveCount(0);
});

test('muting a phrase removes the card that has it', async ({ page }) => {
  const { item, card } = await openFeed(page);

  await pressButton(page, 'Feed controls');
  await page.getByRole('button', { name: 'Mute a word' }).click();
  await page.getByLabel('Word or phrase').fill(item.title.split(' ').slice(0, 3).join(' '));
  await pressButton(page, 'Mute');

  await expect(card).toHaveCount(0);
});

test('official only removes an outlet’s card', async ({ page }) => {
  const { card } = await openFeed(page);

  await pressButton(page, 'Feed controls');
  await page.getByRole('switch', { name: 'BTS' }).click();

  await expect(card).toHaveCount(0);
});

test('a story with five sources is shown once when stories are grouped', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 2000 });
  await openFeed(page);
  const storyCards = page.getByRole('article').filter({ hasText: '+4 sources' });
  await expect(storyCards.nth(1)).toBeVisible();

  await pressButton(page, 'Feed controls');
  await page.getByRole('switch', { name: 'Show each story once' }).click();
  await pressButton(page, 'Back');

  await expect(storyCards).toHaveCount(1);
});
