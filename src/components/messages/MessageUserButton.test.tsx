import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { buildConversation, CONVERSATION_ID, PEER } from '../../../test/factories/messages';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { MessageUserButton } from './MessageUserButton';

async function pressMessageButton() {
  signInAsFan();
  await renderScreen(() => <MessageUserButton userId={PEER.id} />);
  fireEvent.press(screen.getByRole('button', { name: 'Message' }));
}

test('the button opens the DM', async () => {
  apiMock.onPost('/conversations').reply(201, buildConversation());

  await pressMessageButton();

  await waitFor(() =>
    expect(getCurrentRoute().params).toEqual({ conversationId: CONVERSATION_ID }),
  );
});

test.each([
  ['user_blocked', 'You can’t message this fan.'],
  ['follow_required', 'You can only message fans you follow.'],
])('the refusal %s is explained', async (code, expectedText) => {
  apiMock.onPost('/conversations').reply(403, { code, message: '' });

  await pressMessageButton();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
