import { act, screen, waitFor } from '@testing-library/react-native';
import { renderRoom, ROOM_PARAMS } from '../../../test/chatRoom';
import { buildTargetPreview } from '../../../test/factories/engagement';
import { buildMessage, PEER, VIEWER } from '../../../test/factories/messages';
import { buildUserSummary } from '../../../test/factories/userSummaries';
import { signInAsFan } from '../../../test/session';
import { getSavedChats, saveChat } from '../../stores/savedChatStore';
import { eraseBlockedUserMessages } from './eraseCachedMessages';
import { buildExcerpt } from './labels';

const peerMessage = buildMessage(1);
const ownReply = buildMessage(2, { sender: VIEWER, replyTo: buildExcerpt(peerMessage) });

beforeEach(() => {
  signInAsFan();
});

test('a block erases messages and quotes from the screen', async () => {
  await renderRoom([ownReply, peerMessage]);

  act(() => eraseBlockedUserMessages(PEER.id));

  await waitFor(() => expect(screen.queryAllByText(/Message 1/)).toHaveLength(0));
});

test('a block erases messages and quotes from the offline copy', () => {
  saveChat({ ...ROOM_PARAMS, messages: [ownReply, peerMessage] });

  eraseBlockedUserMessages(PEER.id);

  expect(getSavedChats().chats[0].messages).toEqual([{ ...ownReply, replyTo: null }]);
});

test('a block erases the post that someone else shared from the offline copy', () => {
  const author = buildUserSummary();
  const sharedTarget = buildTargetPreview({ authorId: author.id });
  saveChat({ ...ROOM_PARAMS, messages: [buildMessage(1, { sender: VIEWER, sharedTarget })] });

  eraseBlockedUserMessages(author.id);

  expect(getSavedChats().chats[0].messages).toMatchObject([{ sharedTarget: null }]);
});

test('a message that arrives after its removal is neither shown nor quoted', async () => {
  const removedMessage = buildMessage(2);
  const reply = buildMessage(3, { replyTo: buildExcerpt(removedMessage) });
  const { socket } = await renderRoom();
  await socket.receive('message:removed', { ...ROOM_PARAMS, messageId: removedMessage.id });

  await socket.receive('message:batch', [removedMessage, reply]);

  expect(await screen.findByText('Message 3')).toBeOnTheScreen();
  expect(screen.queryByText(/Message 2/)).not.toBeOnTheScreen();
});
