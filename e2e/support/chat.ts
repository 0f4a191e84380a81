import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { callApi, createFan, followEachOther } from './accounts';
import { API_URL } from './addresses';
import { getSampleMediaPath } from './media';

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

/** Sends over a socket of its own, and waits out the rate limit. */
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
