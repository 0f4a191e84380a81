import { fireEvent, screen } from '@testing-library/react-native';
import { renderRoom, sendText } from '../../../test/chatRoom';
import { signInAsFan } from '../../../test/session';
import { ChatMessageContent } from './ChatMessageContent';

// Counts the renders of the real component.
jest.mock('./ChatMessageContent', () => ({
  ChatMessageContent: jest.fn(jest.requireActual('./ChatMessageContent').ChatMessageContent),
}));

beforeEach(() => {
  signInAsFan();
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
