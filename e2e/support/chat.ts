import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { callApi, createFan, followEachOther, pressButton } from './accounts';
import { API_URL } from './addresses';
import { getSampleMediaPath } from './media';

export const LONG_GROUP_NAME = '새벽 여섯 시 컴백 티저를 함께 기다리는 사람들의 모임';

const LONG_PRESS_DURATION_MS = 900;

export async function createMutuals() {
  const fans = await Promise.all([createFan(), createFan()]);
  await followEachOther(...fans);
  return fans;
}

export function createDm(fan, peer) {
  return callApi(fan, 'POST', '/conversations', { kind: 'dm', memberIds: [peer.id] });
}

export function createGroup(admin, members, name = 'Comeback night crew') {
  const memberIds = members.map(member => member.id);
  return callApi(admin, 'POST', '/conversations', { kind: 'group', memberIds, name });
}

/** Resolves to the key of the confirmed upload. */
export async function uploadSampleImage(fan, purpose, fileName) {
  const body = await readFile(getSampleMediaPath(fileName));
  const upload = { purpose, contentType: 'image/jpeg', byteCount: body.length };
  const { key, uploadUrl } = await callApi(fan, 'POST', '/media/uploads', upload);
  await fetch(uploadUrl, { method: 'PUT', headers: { 'Content-Type': 'image/jpeg' }, body });
  await callApi(fan, 'POST', `/media/${key}/confirm`);
  return key;
}

async function createFanWithAvatar(handlePrefix, fileName) {
  const fan = await createFan({ handlePrefix, bio: 'Awake for every teaser.' });
  const avatarKey = await uploadSampleImage(fan, 'avatar', fileName);
  await callApi(fan, 'PATCH', '/me', { avatarKey });
  return fan;
}

/** Creates a group of three fans who have avatars. */
export async function createSampleGroup() {
  const [admin, ...members] = await Promise.all([
    createFanWithAvatar('purple', 'solo_2.jpg'),
    createFanWithAvatar('winter', 'solo_3.jpg'),
    createFanWithAvatar('jay', 'crowd_5.jpg'),
  ]);
  await Promise.all(members.map(member => followEachOther(admin, member)));
  return { admin, members, group: await createGroup(admin, members) };
}

/** Sends over a new socket, and retries after a rate_limited error. */
export async function sendThroughApi(fan, conversation, text, fields = {}) {
  const socket = io(API_URL, {
    auth: { token: fan.token },
    transports: ['websocket'],
    forceNew: true,
  });
  const payload = {
    conversationId: conversation.id,
    clientMessageId: randomUUID(),
    text,
    ...fields,
  };
  const { message, error } = await socket.emitWithAck('message:send', payload);
  socket.disconnect();
  if (message) return message;
  if (error.code !== 'rate_limited') throw new Error(`message:send failed with code=${error.code}`);
  await setTimeout(error.retryAfterMs);
  return sendThroughApi(fan, conversation, text, fields);
}

export function getMessageInput(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendThroughApp(page, text) {
  await getMessageInput(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export function getMessage(page, text) {
  return page.getByRole('article').filter({ hasText: text });
}

/** Returns the messages' texts from top to bottom; recycled rows are in no DOM order. */
export function getMessageTexts(page) {
  return page
    .getByRole('article')
    .evaluateAll(rows =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map(row => row.innerText.split('\n')[0]),
    );
}

export function confirmDialog(page, label) {
  return pressButton(page.getByRole('dialog').filter({ hasText: 'Cancel' }), label);
}

export function getStoredText(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

export function longPress(locator) {
  return locator.click({ delay: LONG_PRESS_DURATION_MS });
}

/** Drags a finger 120 pixels to the left, from the right end of locator. */
export async function swipeLeft(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const devTools = await locator.page().context().newCDPSession(locator.page());
  for (let distance = 0; distance <= 120; distance += 10) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - 20 - distance, y: y + height / 2 }],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
