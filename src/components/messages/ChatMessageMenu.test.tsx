import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { BackHandler } from 'react-native';
import { renderRoom, ROOM_PARAMS } from '../../../test/chatRoom';
import { buildMessage } from '../../../test/factories/messages';
import { signInAsFan } from '../../../test/session';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function openMessageMenu() {
  fireEvent(screen.getByRole('article'), 'longPress', { nativeEvent: { pageY: 400 } });
  return within(screen.getByLabelText('Message options'));
}

beforeEach(() => {
  signInAsFan();
});

test('a long press previews the message in its menu', async () => {
  await renderRoom();

  const menu = openMessageMenu();

  expect(menu.getByText('Message 1')).toBeOnTheScreen();
});

test('Copy puts the text on the clipboard', async () => {
  await renderRoom();
  const menu = openMessageMenu();

  await act(async () => fireEvent.press(menu.getByRole('button', { name: 'Copy' })));

  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

test('the menu closes when its message is unsent', async () => {
  const { socket } = await renderRoom();
  openMessageMenu();

  await socket.receive('message:removed', { ...ROOM_PARAMS, messageId: buildMessage(1).id });

  await waitFor(() => expect(screen.queryAllByLabelText('Message options')).toHaveLength(0));
});

test('the Android back button closes the menu', async () => {
  await renderRoom();
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  openMessageMenu();
  const [, pressBack] = addBackListener.mock.lastCall;

  act(() => void pressBack());

  expect(screen.queryAllByLabelText('Message options')).toHaveLength(0);
});
