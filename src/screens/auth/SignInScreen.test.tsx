import { onlineManager } from '@tanstack/react-query';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { buildCurrentUser, FAN_ID } from '../../../test/factories/accounts';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { getUnmergedArtistIds, useGuestStore } from '../../stores/guestStore';
import { useSessionStore } from '../../stores/sessionStore';
import { SignInScreen } from './SignInScreen';

const BUTTON = { name: 'Continue with Google' };

function replyWithAccount(fields = {}) {
  apiMock.onPost('/auth/session').reply(200, { token: 'token', user: buildCurrentUser(fields) });
}

async function signIn(idToken: string | null = 'id-token') {
  const signInProvider = { requestIdToken: async () => idToken };
  await renderScreen(SignInScreen, { adapters: { signInProvider } });
  await fireEventAsync.press(screen.getByRole('button', BUTTON));
}

test('sign-in starts a session', async () => {
  replyWithAccount();

  await signIn();

  expect(useSessionStore.getState().session).toEqual({ token: 'token', userId: FAN_ID });
});

test('a returning fan goes back to the originating screen', async () => {
  replyWithAccount();

  await signIn();

  expect(getCurrentRoute().name).toBe('Main');
});

test('a new account continues with the handle step', async () => {
  replyWithAccount({ handle: null });

  await signIn();

  expect(getCurrentRoute().name).toBe('ChooseHandle');
});

test('only the picks that no sign-in has merged are sent', async () => {
  useGuestStore.setState({ artistIds: ['twice', 'bts'], mergedArtistIds: ['twice'] });
  replyWithAccount();

  await signIn();

  expect(JSON.parse(apiMock.history.post[0].data).guestArtistIds).toEqual(['bts']);
});

test('sign-in marks the picks as merged', async () => {
  useGuestStore.setState({ artistIds: ['twice'] });
  replyWithAccount();

  await signIn();

  expect(getUnmergedArtistIds()).toEqual([]);
});

test('a cancelled sign-in sends no request', async () => {
  await signIn(null);

  expect(apiMock.history.post).toHaveLength(0);
});

test('a failed sign-in is explained', async () => {
  apiMock
    .onPost('/auth/session')
    .reply(503, { code: 'identity_provider_unavailable', message: '' });

  await signIn();

  expect(await screen.findByText(/couldn’t reach Google/)).toBeOnTheScreen();
});

test('the button is disabled offline', async () => {
  onlineManager.setOnline(false);

  await renderScreen(SignInScreen);

  expect(screen.getByRole('button', BUTTON)).toBeDisabled();
});
