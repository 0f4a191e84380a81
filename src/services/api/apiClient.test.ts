import { apiMock } from '../../../test/apiMock';
import { signInAsFan } from '../../../test/session';
import { useSessionStore } from '../../stores/sessionStore';
import { createBlockedTerm, getFeed, getHealth } from './generated';

test('a failing read is tried three times', async () => {
  apiMock.onGet('/health').reply(503);

  await expect(getHealth()).rejects.toThrow();

  expect(apiMock.history.get).toHaveLength(3);
});

test('a failing write is tried once', async () => {
  apiMock.onPost('/editor/blocked-terms').networkError();

  await expect(createBlockedTerm({ body: { term: 'scam' } })).rejects.toThrow();

  expect(apiMock.history.post).toHaveLength(1);
});

test('a response of the wrong shape is rejected', async () => {
  apiMock.onGet('/health').reply(200, { status: 1 });

  await expect(getHealth()).rejects.toMatchObject({ name: 'ZodError' });
});

test('a 401 clears the session', async () => {
  signInAsFan();
  apiMock.onGet('/feed').reply(401);

  await expect(getFeed()).rejects.toThrow();

  expect(useSessionStore.getState().session).toBeNull();
});
