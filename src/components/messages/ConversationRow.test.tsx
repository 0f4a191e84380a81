import { screen } from '@testing-library/react-native';
import {
  buildConversation,
  buildMessage,
  CONVERSATION_ID,
  VIEWER,
} from '../../../test/factories/messages';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { buildExcerpt } from '../../hooks/messages/labels';
import { prependToMessageDraft } from '../../stores/messageDraftStore';
import { ConversationRow } from './ConversationRow';

function renderRowWithDraft(unreadCount) {
  signInAsFan();
  prependToMessageDraft(VIEWER.id, CONVERSATION_ID, 'See you at');
  const conversation = buildConversation({
    unreadCount,
    lastMessage: buildExcerpt(buildMessage(1)),
  });
  return renderScreen(() => <ConversationRow conversation={conversation} />);
}

test('a draft replaces the preview', async () => {
  await renderRowWithDraft(0);

  expect(screen.getByRole('button', { name: '@nova_jay, See you at, Draft' })).toBeOnTheScreen();
});

test('a draft does not hide an unread message', async () => {
  await renderRowWithDraft(1);

  expect(screen.getByRole('button', { name: '@nova_jay, 1 unread, Message 1' })).toBeOnTheScreen();
});
