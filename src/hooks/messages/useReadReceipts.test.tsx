import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderRoom, ROOM_PARAMS } from '../../../test/chatRoom';
import { buildMessage } from '../../../test/factories/messages';
import { signInAsFan } from '../../../test/session';

beforeEach(() => {
  focusManager.setFocused(true);
  signInAsFan();
});

test('a message in the visible room is marked as read', async () => {
  const { socket } = await renderRoom();

  await socket.receive('message:new', buildMessage(2));

  await screen.findByText('Message 2');
  expect(socket.emit).toHaveBeenCalledWith('message:read', { ...ROOM_PARAMS, sequenceNumber: 2 });
});

test('a message in the background stays unread', async () => {
  const { socket } = await renderRoom();
  act(() => focusManager.setFocused(false));

  await socket.receive('message:new', buildMessage(2));

  await screen.findByText('Message 2');
  expect(socket.emit).not.toHaveBeenCalledWith('message:read', {
    ...ROOM_PARAMS,
    sequenceNumber: 2,
  });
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
