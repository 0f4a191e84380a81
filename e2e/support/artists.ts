import { randomBytes } from 'node:crypto';
import { callApi, signInThroughApi } from './accounts';

export function createUniqueTitle(prefix) {
  return `${prefix} ${randomBytes(3).toString('hex')}`;
}

export function getDateInDays(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}

/** Creates a comeback at 18:00 KST in five days, and resolves to its id and its input fields. */
export async function createEvent(overrides) {
  const fields = {
    kind: 'comeback',
    title: createUniqueTitle('Comeback'),
    date: getDateInDays(5),
    time: '18:00',
    ...overrides,
  };
  const { id } = await callApi(await signInThroughApi('editor'), 'POST', '/editor/events', fields);
  return { ...fields, id };
}

export async function chooseArtist(page, name) {
  await page.getByRole('button', { name: 'Add artist' }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('checkbox', { name, exact: true }).click();
}
