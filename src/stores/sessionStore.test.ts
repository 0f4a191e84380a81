import { endSession, expireSession, startSession, subscribeToSignOut } from './sessionStore';

const onSignOut = jest.fn();
let unsubscribe;

beforeEach(() => {
  startSession({ token: 'first-token', userId: 'alice' });
  unsubscribe = subscribeToSignOut(onSignOut);
});

afterEach(() => unsubscribe());

test('a sign-out reports its account', () => {
  endSession();

  expect(onSignOut.mock.calls).toEqual([['alice']]);
});

test('signing in again after an expiry is no sign-out', () => {
  expireSession();

  startSession({ token: 'second-token', userId: 'alice' });

  expect(onSignOut).not.toHaveBeenCalled();
});

test('the sign-in of another account signs the expired account out', () => {
  expireSession();

  startSession({ token: 'second-token', userId: 'bob' });

  expect(onSignOut.mock.calls).toEqual([['alice']]);
});
