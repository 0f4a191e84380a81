import { act } from '@testing-library/react-native';
import { buildMessage, CONVERSATION_ID, PEER, VIEWER } from '../../../test/factories/messages';
import { createFakeSocket } from '../../../test/fakeSocket';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { enqueueMessage, useOutboxStore } from '../../stores/outboxStore';
import { findSavedChat, saveChat } from '../../stores/savedChatStore';
import { endSession, expireSession } from '../../stores/sessionStore';
import { MessageSync } from './MessageSync';

let socket;

async function renderOutbox(texts, sender = VIEWER) {
  for (const text of texts) {
    enqueueMessage({ conversationId: CONVERSATION_ID, senderId: sender.id, text });
  }
  await renderScreen(MessageSync, { socket });
  await advanceTime(0);
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function getSentPayloads() {
  return socket.emitWithAck.mock.calls.map(([, payload]) => payload);
}

function getSentTexts() {
  return getSentPayloads().map(payload => payload.text);
}

beforeEach(() => {
  jest.useFakeTimers();
  signInAsFan();
  socket = createFakeSocket();
  socket.emitWithAck.mockImplementation(async (_eventName, { clientMessageId }) => ({
    message: buildMessage(1, { sender: VIEWER, clientMessageId }),
  }));
});

afterEach(() => jest.useRealTimers());

test('the next message is sent one second after the previous ack', async () => {
  await renderOutbox(['First', 'Second']);

  await advanceTime(999);
  expect(getSentTexts()).toEqual(['First']);
  await advanceTime(1);
  expect(getSentTexts()).toEqual(['First', 'Second']);
});

test('messages wait for the connection', async () => {
  socket.connected = false;
  await renderOutbox(['Queued']);
  expect(getSentTexts()).toEqual([]);

  socket.connected = true;
  await socket.receive('connect');
  await advanceTime(0);

  expect(getSentTexts()).toEqual(['Queued']);
});

test('a lost ack repeats the same payload', async () => {
  socket.emitWithAck.mockRejectedValueOnce(new Error('operation has timed out'));
  await renderOutbox(['First', 'Second']);

  await advanceTime(2_000);

  const [firstAttempt, secondAttempt] = getSentPayloads();
  expect(secondAttempt).toEqual(firstAttempt);
});

test('a rate-limited message is repeated after retryAfterMs', async () => {
  socket.emitWithAck.mockResolvedValueOnce({ error: { code: 'rate_limited', retryAfterMs: 300 } });
  await renderOutbox(['First']);

  await advanceTime(300);

  expect(getSentTexts()).toEqual(['First', 'First']);
});

test('a refused message does not block the queue', async () => {
  socket.emitWithAck.mockResolvedValueOnce({ error: { code: 'blocked_term', retryAfterMs: null } });
  await renderOutbox(['Refused', 'Second']);

  await advanceTime(1_000);

  expect(useOutboxStore.getState().entries).toMatchObject([{ errorCode: 'blocked_term' }]);
});

test('a message acknowledged after its room has closed joins the offline copy', async () => {
  saveChat({ conversationId: CONVERSATION_ID, messages: [] });

  await renderOutbox(['Late']);

  expect(findSavedChat(CONVERSATION_ID).messages).toHaveLength(1);
});

test('the messages of another account are not sent', async () => {
  await renderOutbox(['Foreign'], PEER);

  expect(getSentTexts()).toEqual([]);
});

test.each([
  ['sign-out clears the outbox', endSession, 0],
  ['an expired session keeps the outbox', expireSession, 1],
])('%s', async (_title, closeSession, expectedLength) => {
  socket.connected = false;
  await renderOutbox(['Queued']);

  await act(async () => closeSession());

  expect(useOutboxStore.getState().entries).toHaveLength(expectedLength);
});
