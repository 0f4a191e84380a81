import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import {
  buildConversation,
  buildMessage,
  CONVERSATION_ID,
  PEER,
  VIEWER,
} from '../../../test/factories/messages';
import { buildUserSummary } from '../../../test/factories/userSummaries';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { ChatMessageContent } from '../../components/messages/ChatMessageContent';
import { MessageSync } from '../../components/messages/MessageSync';
import { eraseCachedMessages } from '../../hooks/messages/eraseCachedMessages';
import { buildExcerpt } from '../../hooks/messages/labels';
import { getSavedChats, saveChat } from '../../stores/savedChatStore';
import { ChatRoomScreen } from './ChatRoomScreen';

// Counts the renders of the real component.
jest.mock('../../components/messages/ChatMessageContent', () => ({
  ChatMessageContent: jest.fn(
    jest.requireActual('../../components/messages/ChatMessageContent').ChatMessageContent,
  ),
}));

const params = { conversationId: CONVERSATION_ID };

function SyncedChatRoom(props) {
  return (
    <>
      <MessageSync />
      <ChatRoomScreen {...props} />
    </>
  );
}

function buildMessages(...sequenceNumbers) {
  return sequenceNumbers.map(number => buildMessage(number));
}

function answerHistory(messages) {
  apiMock.onGet(`/conversations/${CONVERSATION_ID}/messages`).reply(200, buildPage(messages));
}

async function renderRoom(messages = buildMessages(1)) {
  apiMock.onGet(`/conversations/${CONVERSATION_ID}`).reply(200, buildConversation());
  answerHistory(messages);
  const rendered = await renderScreen(SyncedChatRoom, { params });
  await screen.findByText(messages[0].text);
  return rendered;
}

/** Reads the list's data, because recycled rows are in no tree order. */
function getListedNumbers() {
  const list = screen.root.find(node => Array.isArray(node.props.data));
  return list.props.data.map(row => row.message.sequenceNumber);
}

function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

beforeEach(() => {
  focusManager.setFocused(true);
  signInAsFan();
});

test('a gap before a delivered message is filled in order', async () => {
  const { socket } = await renderRoom(buildMessages(3, 2, 1));
  answerHistory(buildMessages(7, 6, 5, 4, 3, 2, 1));

  await socket.receive('message:new', buildMessage(7));

  await waitFor(() => expect(getListedNumbers()).toEqual([1, 2, 3, 4, 5, 6, 7]));
});

test('a batch with a repeated and a reordered message is listed once, in order', async () => {
  const { socket } = await renderRoom();

  await socket.receive('message:batch', buildMessages(3, 1, 2));

  await waitFor(() => expect(getListedNumbers()).toEqual([1, 2, 3]));
});

test('a message that arrives during a refetch is kept', async () => {
  const { socket } = await renderRoom();
  const request = new Promise(resolveRequest => {
    apiMock
      .onGet(`/conversations/${CONVERSATION_ID}/messages`)
      .reply(() => new Promise(resolveRequest));
  });
  socket.emit.mockImplementation((_eventName, _payload, acknowledge) => acknowledge?.({}));
  await socket.receive('connect');
  const sendResponse = await request;

  await socket.receive('message:new', buildMessage(3));
  sendResponse([200, buildPage(buildMessages(2, 1))]);

  await waitFor(() => expect(getListedNumbers()).toEqual([1, 2, 3]));
});

test('a message in the visible room is marked as read', async () => {
  const { socket } = await renderRoom();

  await socket.receive('message:new', buildMessage(2));

  await screen.findByText('Message 2');
  expect(socket.emit).toHaveBeenCalledWith('message:read', { ...params, sequenceNumber: 2 });
});

test('a message in the background stays unread', async () => {
  const { socket } = await renderRoom();
  act(() => focusManager.setFocused(false));

  await socket.receive('message:new', buildMessage(2));

  await screen.findByText('Message 2');
  expect(socket.emit).not.toHaveBeenCalledWith('message:read', { ...params, sequenceNumber: 2 });
});

test('a message in the background shows a notification', async () => {
  const { socket, adapters } = await renderRoom();
  act(() => focusManager.setFocused(false));

  await socket.receive('message:new', buildMessage(2));

  await waitFor(() =>
    expect(adapters.pushService.displayMessage).toHaveBeenCalledWith(
      expect.objectContaining({ title: '@nova_jay', body: 'Message 2' }),
    ),
  );
});

test('a keystroke renders no message row', async () => {
  await renderRoom();
  ChatMessageContent.mockClear();

  fireEvent.changeText(screen.getByLabelText('Message'), 'a');

  expect(ChatMessageContent).not.toHaveBeenCalled();
});

test('a text over the limit cannot be sent', async () => {
  await renderRoom();

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a refused message shows the reason', async () => {
  const { socket } = await renderRoom();
  socket.emitWithAck.mockResolvedValue({ error: { code: 'blocked_term', retryAfterMs: null } });

  sendText('Hello');

  expect(await screen.findByText(/community rules don’t allow/)).toBeOnTheScreen();
});

test('a deleted account is named "Deleted user"', async () => {
  const sender = buildUserSummary({ handle: null, deleted: true });

  await renderRoom([buildMessage(1, { sender, conversationKind: 'group' })]);

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
});

test('a saved conversation is readable offline', async () => {
  saveChat({ ...params, conversation: buildConversation(), messages: buildMessages(1) });
  onlineManager.setOnline(false);

  await renderScreen(SyncedChatRoom, { params });

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a block erases messages and quotes from the screen and the offline copy', async () => {
  const quoted = buildMessage(1);
  const messages = [buildMessage(2, { sender: VIEWER, replyTo: buildExcerpt(quoted) }), quoted];
  saveChat({ ...params, messages });
  await renderRoom(messages);

  act(() => eraseCachedMessages(PEER.id));

  await waitFor(() => expect(screen.queryAllByText(/Message 1/)).toHaveLength(0));
  expect(JSON.stringify(getSavedChats())).not.toContain('Message 1');
});
