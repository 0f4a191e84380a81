import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { callApi, createFan } from './accounts';
import { getSampleMediaPath, pickSampleMedia } from './media';

const SLOW_UPLOAD_BYTES_PER_SECOND = 30_000;

async function uploadSampleMedia(fan, fileName) {
  const body = await readFile(getSampleMediaPath(fileName));
  const contentType = fileName.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg';
  const declaration = { purpose: 'post', contentType, byteCount: body.length };
  const { key, uploadUrl } = await callApi(fan, 'POST', '/media/uploads', declaration);
  await fetch(uploadUrl, { method: 'PUT', headers: { 'Content-Type': contentType }, body });
  await callApi(fan, 'POST', `/media/${key}/confirm`);
  return key;
}

/** Creates a live post through the API. Other options are fields of POST /posts. */
export async function createPost(fan, { fileNames = ['stage_1.jpg'], ...fields } = {}) {
  return callApi(fan, 'POST', '/posts', {
    clientPostId: randomUUID(),
    caption: 'Encore night',
    artistIds: ['twice'],
    mediaKeys: await Promise.all(fileNames.map(fileName => uploadSampleMedia(fan, fileName))),
    ...fields,
  });
}

/** Creates a fan with the longest handle and a long Hangul bio, and a post with the most tags. */
export async function createLongTextFan() {
  const text = '오늘 콘서트 마지막 앵콜에서 응원봉 물결을 보고 눈물이 멈추지 않았어요. '.repeat(3);
  const artistIds = ['zerobaseone', 'boynextdoor', 'le-sserafim', 'babymonster', 'entertainment'];
  const fan = await createFan({ handlePrefix: 'woodam_meadow', artistIds, bio: text });
  await createPost(fan, {
    caption: text.repeat(2),
    artistIds,
    fileNames: ['solo_1.jpg', 'crowd_1.jpg', 'city_1.jpg', 'solo_2.jpg', 'crowd_2.jpg'],
  });
  return fan;
}

/** Opens Composer, and fills it with three photos, caption and one artist tag. */
export async function composePhotoPost(page, caption) {
  await page.getByRole('button', { name: 'Create post' }).click();
  const addButton = page.getByRole('button', { name: 'Add photos' });
  await pickSampleMedia(addButton, 'solo_2.jpg', 'crowd_2.jpg', 'city_2.jpg');
  await page.getByRole('button', { name: 'Remove photo 3' }).waitFor();
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await page.getByRole('button', { name: 'Tag BTS' }).click();
}

/** Returns a function that sets the page's network to 'slow', 'offline' or 'normal'. */
export async function createNetworkControl(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  return state =>
    devTools.send('Network.emulateNetworkConditions', {
      offline: state === 'offline',
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: state === 'slow' ? SLOW_UPLOAD_BYTES_PER_SECOND : -1,
    });
}
