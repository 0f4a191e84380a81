import { act, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { useGuestStore } from '../../stores/guestStore';
import { endSession, useSessionStore } from '../../stores/sessionStore';
import { AccountSync } from './AccountSync';

function waitForRoute(expectedName: string) {
  return waitFor(() => expect(getCurrentRoute().name).toBe(expectedName));
}

test('a 401 clears the session and prompts sign-in', async () => {
  signInAsFan();
  apiMock.onGet('/me').reply(401);

  await renderScreen(AccountSync);

  await waitForRoute('SignIn');
  expect(useSessionStore.getState().session).toBeNull();
});

test('an account without a handle resumes the handle step', async () => {
  signInAsFan({ handle: null });

  await renderScreen(AccountSync);

  await waitForRoute('ChooseHandle');
});

test('a suspension is shown when the socket reconnects', async () => {
  const user = signInAsFan();
  const { socket } = await renderScreen(AccountSync);
  apiMock.onGet('/me').reply(200, { ...user, suspensionReason: 'Spam' });

  await socket.receive('connect');

  await waitForRoute('Suspension');
});

test('a sign-out without guest picks returns to onboarding', async () => {
  useGuestStore.setState({ hasCompletedOnboarding: true, artistIds: [] });
  signInAsFan();
  await renderScreen(AccountSync);

  await act(async () => endSession());

  expect(useGuestStore.getState().hasCompletedOnboarding).toBe(false);
});
