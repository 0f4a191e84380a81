import { startSession } from '../src/stores/sessionStore';
import { apiMock } from './apiMock';
import { buildCurrentUser, FAN_ID } from './factories/accounts';

export { FAN_ID };

/** Starts a session and answers GET /me. fields override the account, as in { role: 'editor' }. */
export function signInAsFan(fields = {}) {
  const user = buildCurrentUser(fields);
  apiMock.onGet('/me').reply(200, user);
  startSession({ token: 'fan-token', userId: user.id });
  return user;
}
