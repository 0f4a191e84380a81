import { randomInt } from 'node:crypto';
import { callApi, signInThroughApi } from './accounts';

/** Letters only, because headlines with different numbers never form a story. */
export function createUniqueWord() {
  return Array.from({ length: 10 }, () => String.fromCharCode(randomInt(97, 123))).join('');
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
