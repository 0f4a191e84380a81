import { randomInt } from 'node:crypto';
import { callApi, openAsFan, signInThroughApi } from './accounts';

/** Letters only, because headlines with different numbers never form a story. */
export function createUniqueWord() {
  return Array.from({ length: 10 }, () => String.fromCharCode(randomInt(97, 123))).join('');
}

export async function openAsEditor(page, path) {
  await openAsFan(page, await signInThroughApi('editor'), path);
}

export async function openEditorTool(page, label) {
  await openAsEditor(page, '/editor');
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
}

export async function createLink(fields = {}) {
  const word = createUniqueWord();
  return callApi(await signInThroughApi('editor'), 'POST', '/editor/links', {
    url: `https://${word}.example/story`,
    title: `BTOB ${word}`,
    sourceName: word,
    sourceType: 'news',
    mediaKind: 'news',
    artistIds: ['btob'],
    ...fields,
  });
}
