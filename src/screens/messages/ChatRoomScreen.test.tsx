import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import {
  CONVERSATION_PATH,
  HISTORY_PATH,
  renderRoom,
  ROOM_PARAMS,
  sendText,
} from '../../../test/chatRoom';
import {
  buildConversation,
  buildMessage,
  buildMessages,
  VIEWER,
} from '../../../test/factories/messages';
import { buildMedia } from '../../../test/factories/posts';
import { buildUserSummary } from '../../../test/factories/userSummaries';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { saveChat } from '../../stores/savedChatStore';
import { ChatRoomScreen } from './ChatRoomScreen';

const PAST_TIMESTAMP = '2020-01-01T12:00:00Z';

beforeEach(() => {
  signInAsFan();
});

test('a queued message is shown when the history has failed to load', async () => {
  apiMock.onGet(CONVERSATION_PATH).reply(200, buildConversation());
  apiMock.onGet(HISTORY_PATH).reply(400);
  await renderScreen(ChatRoomScreen, { params: ROOM_PARAMS });
  await screen.findByText('Couldn’t load the chat');

  sendText('Anyone here?');

  expect(await screen.findByText('Anyone here?')).toBeOnTheScreen();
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
  saveChat({ ...ROOM_PARAMS, conversation: buildConversation(), messages: buildMessages(1) });
  onlineManager.setOnline(false);

  await renderScreen(ChatRoomScreen, { params: ROOM_PARAMS });

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a divider precedes the messages that were unread when the room opened', async () => {
  await renderRoom([buildMessage(1, { sentAt: PAST_TIMESTAMP })]);

  expect(screen.getByText('New messages')).toBeOnTheScreen();
});

test('a message that the user has answered has no unread divider', async () => {
  const question = buildMessage(1, { sentAt: PAST_TIMESTAMP });
  const answer = buildMessage(2, { sentAt: PAST_TIMESTAMP, sender: VIEWER });

  await renderRoom([answer, question]);

  expect(screen.queryByText('New messages')).not.toBeOnTheScreen();
});
