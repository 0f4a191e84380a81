import { fireEvent, screen } from '@testing-library/react-native';
import { ChatRoomScreen } from '../../src/screens/messages/ChatRoomScreen';
import { apiMock, buildPage } from '../apiMock';
import { buildConversation, buildMessage, CONVERSATION_ID } from '../factories/messages';
import { signInAsFan } from '../session';
import { countCommits } from './countCommits';

test('each keystroke takes one commit', async () => {
  signInAsFan();
  apiMock.onGet(`/conversations/${CONVERSATION_ID}`).reply(200, buildConversation());
  apiMock
    .onGet(`/conversations/${CONVERSATION_ID}/messages`)
    .reply(200, buildPage([buildMessage(1)]));
  const drafts = ['H', 'He', 'Hey'];

  const commitCount = await countCommits(ChatRoomScreen, { conversationId: CONVERSATION_ID }, () =>
    drafts.forEach(draft => fireEvent.changeText(screen.getByLabelText('Message'), draft)),
  );

  expect(commitCount).toBe(drafts.length);
});
