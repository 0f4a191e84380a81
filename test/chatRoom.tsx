import { fireEvent, screen } from '@testing-library/react-native';
import { MessageSync } from '../src/components/messages/MessageSync';
import { ChatRoomScreen } from '../src/screens/messages/ChatRoomScreen';
import { apiMock, buildPage } from './apiMock';
import { buildConversation, buildMessages, CONVERSATION_ID } from './factories/messages';
import { renderScreen } from './renderScreen';

export const CONVERSATION_PATH = `/conversations/${CONVERSATION_ID}`;
export const HISTORY_PATH = `${CONVERSATION_PATH}/messages`;
export const ROOM_PARAMS = { conversationId: CONVERSATION_ID };

function SyncedChatRoom(props) {
  return (
    <>
      <MessageSync />
      <ChatRoomScreen {...props} />
    </>
  );
}

export function mockHistory(messages, nextCursor = null) {
  apiMock.onGet(HISTORY_PATH).reply(200, buildPage(messages, nextCursor));
}

/** messages are newest first. Resolves once they are listed. */
export async function renderRoom(
  messages = buildMessages(1),
  { conversation = buildConversation(), nextCursor = null } = {},
) {
  apiMock.onGet(CONVERSATION_PATH).reply(200, conversation);
  mockHistory(messages, nextCursor);
  const renderResult = await renderScreen(SyncedChatRoom, { params: ROOM_PARAMS });
  await screen.findAllByRole('article');
  return renderResult;
}

export function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}
