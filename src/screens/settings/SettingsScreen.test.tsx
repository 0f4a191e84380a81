import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { useSessionStore } from '../../stores/sessionStore';
import { useThemeStore } from '../../stores/themeStore';
import { SettingsScreen } from './SettingsScreen';

async function renderSettings() {
  apiMock.onGet('/support').reply(200, { email: 'support@fanchant.example' });
  await renderScreen(SettingsScreen);
  await screen.findByText('support@fanchant.example');
}

/** Presses the last button of that name, which is the dialog's while one is open. */
function pressButton(name: string) {
  // fireEventAsync would await the handler, which resolves only when its dialog is answered.
  return act(async () => void fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}

test('a guest has no account rows', async () => {
  await renderSettings();

  expect(screen.queryByText(/Blocked users|Sign out|Delete account/)).toBeNull();
});

test('a theme choice is stored', async () => {
  await renderSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'Black' }));

  expect(useThemeStore.getState().preference).toBe('black');
});

test('the switch hides the Liked grid', async () => {
  apiMock.onPatch('/me').reply(200, signInAsFan());
  await renderSettings();

  await fireEventAsync(screen.getByLabelText('Hide my likes'), 'valueChange', true);

  expect(JSON.parse(apiMock.history.patch[0].data)).toEqual({ isLikedGridPublic: false });
});

test('sign-out revokes the token that it discards', async () => {
  signInAsFan();
  await renderSettings();
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(useSessionStore.getState().session).toBeNull();
  expect(apiMock.history.delete[0].headers.Authorization).toBe('Bearer fan-token');
});

test('a cancelled deletion sends no request', async () => {
  signInAsFan();
  await renderSettings();
  await pressButton('Delete account');

  await pressButton('Cancel');

  expect(apiMock.history.delete).toHaveLength(0);
});

test('a failed deletion keeps the session', async () => {
  signInAsFan();
  apiMock.onDelete('/me').networkError();
  await renderSettings();
  await pressButton('Delete account');

  await pressButton('Delete');

  expect(apiMock.history.delete).toHaveLength(1);
  expect(useSessionStore.getState().session).not.toBeNull();
});
