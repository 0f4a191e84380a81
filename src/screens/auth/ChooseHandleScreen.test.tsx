import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { buildCurrentUser } from '../../../test/factories/accounts';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { useSessionStore } from '../../stores/sessionStore';
import { ChooseHandleScreen } from './ChooseHandleScreen';

beforeEach(async () => {
  signInAsFan({ handle: null });
  await renderScreen(ChooseHandleScreen);
});

function typeHandle(handle: string) {
  return fireEventAsync.changeText(screen.getByLabelText('Handle'), handle);
}

function pressControl(role, name) {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

async function submitHandle(handle: string) {
  await typeHandle(handle);
  await pressControl('checkbox', /13 or older/);
  await pressControl('button', 'Join Fanchant');
}

test.each([
  ['available', 'Available'],
  ['taken', 'That handle is taken. Try another.'],
  ['reserved', 'That handle is reserved for the Fanchant team.'],
  ['blocked_term', 'That includes a word our community rules don’t allow.'],
])('the status %s is shown while typing', async (status, expectedText) => {
  apiMock.onGet('/handle-availability').reply(200, { status });

  await typeHandle('once');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a handle with other characters is explained while typing', async () => {
  await typeHandle('once!');

  expect(screen.getByText('Use only letters a–z, numbers and underscores')).toBeOnTheScreen();
});

test('the age and the rules must be confirmed', async () => {
  await typeHandle('once');

  await pressControl('button', 'Join Fanchant');

  expect(screen.getByText('Confirm this to create your profile')).toBeOnTheScreen();
  expect(apiMock.history.patch).toHaveLength(0);
});

test('a saved handle closes the step', async () => {
  apiMock.onPatch('/me', { handle: 'once' }).reply(200, buildCurrentUser({ handle: 'once' }));

  await submitHandle('Once');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
});

test('a leading @ is not part of the handle', async () => {
  apiMock
    .onGet('/handle-availability', { params: { handle: 'once' } })
    .reply(200, { status: 'available' });

  await typeHandle('@once');

  expect(await screen.findByText('Available')).toBeOnTheScreen();
});

test('a rejected handle keeps the input', async () => {
  apiMock.onPatch('/me').reply(409, { code: 'handle_taken', message: '' });

  await submitHandle('once');

  expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('once');
});

test('leaving without a handle signs out', async () => {
  await pressControl('button', 'Back');

  await pressControl('button', 'Finish later');

  expect(useSessionStore.getState().session).toBeNull();
  expect(getCurrentRoute().name).toBe('Main');
});
