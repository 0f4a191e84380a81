import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { BackHandler } from 'react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildTargetPreview } from '../../../test/factories/engagement';
import {
  buildConversation,
  buildMessage,
  CONVERSATION_ID,
  PEER,
  VIEWER,
} from '../../../test/factories/messages';
import { buildMedia } from '../../../test/factories/posts';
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

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const HISTORY_PATH = `/conversations/${CONVERSATION_ID}/messages`;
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
  apiMock.onGet(HISTORY_PATH).reply(200, buildPage(messages));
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

function openMessageMenu(text) {
  fireEvent(screen.getByText(text), 'longPress', { nativeEvent: { pageY: 400 } });
  return within(screen.getByLabelText('Message options'));
}

function acknowledgeEvents(socket, ack = {}) {
  socket.emit.mockImplementation((_eventName, _payload, acknowledge) => acknowledge?.(ack));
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
    apiMock.onGet(HISTORY_PATH).reply(() => new Promise(resolveRequest));
  });
  acknowledgeEvents(socket);
  await socket.receive('stream:reset');
  const sendResponse = await request;

  await socket.receive('message:new', buildMessage(3));
  sendResponse([200, buildPage(buildMessages(2, 1))]);

  await waitFor(() => expect(getListedNumbers()).toEqual([1, 2, 3]));
});

test('a failed reload is repeated until the missed messages appear', async () => {
  const { socket } = await renderRoom();
  const sendResponse = jest.fn(() => [200, buildPage(buildMessages(2, 1))]);
  sendResponse.mockReturnValueOnce([400]);
  apiMock.onGet(HISTORY_PATH).reply(sendResponse);
  acknowledgeEvents(socket);

  await socket.receive('stream:reset');

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('a join that the server could not serve is repeated', async () => {
  const { socket } = await renderRoom();
  acknowledgeEvents(socket, { error: { code: 'unavailable' } });
  await socket.receive('stream:reset');

  socket.emit.mockReset();

  await waitFor(() =>
    expect(socket.emit).toHaveBeenCalledWith('conversation:join', params, expect.any(Function)),
  );
});

test('a queued message is shown when the history has failed to load', async () => {
  apiMock.onGet(`/conversations/${CONVERSATION_ID}`).reply(200, buildConversation());
  apiMock.onGet(HISTORY_PATH).reply(400);
  await renderScreen(ChatRoomScreen, { params });
  await screen.findByText('Couldn’t load the chat');

  sendText('Anyone here?');

  expect(await screen.findByText('Anyone here?')).toBeOnTheScreen();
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

test('Edit returns a text with a blocked term to the composer', async () => {
  const { socket } = await renderRoom();
  socket.emitWithAck.mockResolvedValue({ error: { code: 'blocked_term', retryAfterMs: null } });
  sendText('Hello');

  fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('a long press previews the message in its menu', async () => {
  await renderRoom();

  const menu = openMessageMenu('Message 1');

  expect(menu.getByText('Message 1')).toBeOnTheScreen();
});

test('Copy puts the text on the clipboard', async () => {
  await renderRoom();
  const menu = openMessageMenu('Message 1');

  await act(async () => fireEvent.press(menu.getByRole('button', { name: 'Copy' })));

  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

test('the menu closes when its message is unsent', async () => {
  const { socket } = await renderRoom();
  openMessageMenu('Message 1');

  await socket.receive('message:removed', { ...params, messageId: buildMessage(1).id });

  await waitFor(() => expect(screen.queryAllByLabelText('Message options')).toHaveLength(0));
});

test('the Android back button closes the menu', async () => {
  await renderRoom();
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  openMessageMenu('Message 1');
  const [, pressBack] = addBackListener.mock.lastCall;

  act(() => void pressBack());

  expect(screen.queryAllByLabelText('Message options')).toHaveLength(0);
});

test('an image whose URL has expired loads from a newly signed URL', async () => {
  const buildImageMessage = thumbUrl =>
    buildMessage(1, {
      imageKey: 'photo',
      image: buildMedia({ key: 'photo', thumbUrl }),
    });
  const renewedMessage = buildImageMessage('https://media.example/renewed');
  apiMock.onGet(`${HISTORY_PATH}/${renewedMessage.id}`).reply(200, renewedMessage);
  await renderRoom([buildImageMessage('https://media.example/expired')]);

  fireEvent(screen.getByLabelText('Photo'), 'error', { nativeEvent: { error: 'HTTP 403' } });

  await waitFor(() =>
    expect(screen.getByLabelText('Photo').props.source).toMatchObject([
      { uri: 'https://media.example/renewed' },
    ]),
  );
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

test('a block erases the post that someone else shared from the offline copy', () => {
  const author = buildUserSummary();
  const sharedTarget = buildTargetPreview({ authorId: author.id });
  saveChat({ ...params, messages: [buildMessage(1, { sender: VIEWER, sharedTarget })] });

  eraseCachedMessages(author.id);

  expect(getSavedChats().chats[0].messages).toMatchObject([{ sharedTarget: null }]);
});
