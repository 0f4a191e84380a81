import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { callApi, createUniqueHandle, signInThroughApi } from './accounts';

const DAY_MS = 86_400_000;
// Long enough to enter through the API on a busy computer.
const SHORT_ENTRY_PERIOD_MS = 8_000;
const SCROLL_STEP = 400;
const ROW_RENDER_TIMEOUT_MS = 1_000;

export async function createOpenGiveaway(entryPeriodMs = 9 * DAY_MS) {
  const editor = await signInThroughApi('editor');
  const giveaway = await callApi(editor, 'POST', '/editor/giveaways', {
    title: `Signed ${createUniqueHandle('album')}`,
    prize: 'One signed album.',
    artistId: 'twice',
    winnerCount: 1,
    endsAt: new Date(Date.now() + entryPeriodMs).toISOString(),
  });
  await callApi(editor, 'POST', `/editor/giveaways/${giveaway.id}/open`);
  return giveaway;
}

export async function createClosedGiveaway(entrants) {
  const giveaway = await createOpenGiveaway(SHORT_ENTRY_PERIOD_MS);
  await Promise.all(entrants.map(fan => callApi(fan, 'POST', `/giveaways/${giveaway.id}/entries`)));
  await sleep(Date.parse(giveaway.endsAt) - Date.now());
  return giveaway;
}

export async function createDrawnGiveaway(entrants) {
  const { id } = await createClosedGiveaway(entrants);
  await callApi(await signInThroughApi('editor'), 'POST', `/editor/giveaways/${id}/draw`);
  return callApi(null, 'GET', `/giveaways/${id}`);
}

export function scrollToText(page, text) {
  const element = page.getByText(text, { exact: true }).filter({ visible: true });
  // Without container, the browser also scrolls the clipped views around the screen.
  return element.evaluate(node => node.scrollIntoView({ container: 'nearest' }));
}

/** Scrolls a recycling list until it renders the row that locator matches. */
export async function scrollUntilRendered(page, locator) {
  await page.getByRole('article').first().hover();
  await expect(async () => {
    if (!(await locator.isVisible())) await page.mouse.wheel(0, SCROLL_STEP);
    await expect(locator).toBeVisible({ timeout: ROW_RENDER_TIMEOUT_MS });
  }).toPass({ intervals: [0] });
}
