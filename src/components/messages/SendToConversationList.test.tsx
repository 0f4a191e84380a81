import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildConversation, CONVERSATION_ID } from '../../../test/factories/messages';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { reloadInbox } from '../../hooks/messages/chatCache';
import { useOutboxStore } from '../../stores/outboxStore';
import { SendToConversationList } from './SendToConversationList';

const sharedTarget = { targetType: 'content', targetId: '00000000-0000-4000-8000-0000000000aa' };

async function renderList(...conversations) {
  signInAsFan();
  apiMock.onGet('/conversations').reply(200, buildPage(conversations));
  await renderScreen(() => <SendToConversationList sharedTarget={sharedTarget} />);
}

test('two taps queue the target once', async () => {
  await renderList(buildConversation());

  fireEvent.press(await screen.findByRole('button', { name: 'Send to @nova_jay' }));
  fireEvent.press(screen.getByRole('button', { name: 'Sent to @nova_jay' }));

  expect(useOutboxStore.getState().entries).toMatchObject([
    { conversationId: CONVERSATION_ID, sharedTarget },
  ]);
});

test('the tiles keep their order when a send reorders the inbox', async () => {
  const [first, second, third] = ['First', 'Second', 'Third'].map(name =>
    buildConversation({ id: randomUUID(), kind: 'group', peer: null, name }),
  );
  await renderList(first, second);
  fireEvent.press(await screen.findByRole('button', { name: 'Send to Second' }));
  apiMock.onGet('/conversations').reply(200, buildPage([third, second, first]));

  reloadInbox();

  await screen.findByText('Third');
  const names = screen.getAllByText(/^(First|Sent|Third)$/).map(name => name.props.children);
  expect(names).toEqual(['First', 'Sent', 'Third']);
});

test('a DM that takes only text is not offered', async () => {
  await renderList(buildConversation({ isPending: true }));

  expect(await screen.findByText(/Your chats will appear here/)).toBeOnTheScreen();
});
