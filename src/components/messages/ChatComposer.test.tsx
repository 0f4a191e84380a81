import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { renderRoom, sendText } from '../../../test/chatRoom';
import { buildLocalFile, buildMedia } from '../../../test/factories/posts';
import { signInAsFan } from '../../../test/session';
import { ChatMessageContent } from './ChatMessageContent';

// Counts the renders of the real component.
jest.mock('./ChatMessageContent', () => ({
  ChatMessageContent: jest.fn(jest.requireActual('./ChatMessageContent').ChatMessageContent),
}));

async function attachPhoto(mediaFiles) {
  const media = buildMedia();
  apiMock.onPost('/media/uploads').reply(201, { key: media.key, uploadUrl: media.url });
  apiMock.onPost(/confirm$/).reply(200, media);
  mediaFiles.pickFiles.mockResolvedValue([buildLocalFile('stage.jpg')]);
  mediaFiles.putFile.mockResolvedValue(200);
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  await screen.findByRole('button', { name: 'Remove photo' });
}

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

test('leaving with an unsent photo asks for confirmation', async () => {
  const { adapters } = await renderRoom();
  await attachPhoto(adapters.mediaFiles);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard this photo?')).toBeOnTheScreen();
});
