import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { apiMock } from '../../../../test/apiMock';
import { signInProvider } from './signInProvider';

// expo-auth-session itself runs; only the native modules under it are replaced.
jest.mock('expo-application', () => ({ applicationId: 'app.fanchant' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm, text) =>
      createHash('sha256').update(text).digest('base64'),
  };
});

const openBrowser = jest.mocked(openAuthSessionAsync);
const requestToken = jest.fn(async () => Response.json({ access_token: 'a', id_token: 'ios-id' }));

function parseQuery(query: string) {
  return Object.fromEntries(new URLSearchParams(query));
}

function getAuthorizationParams() {
  return parseQuery(new URL(openBrowser.mock.lastCall[0]).search);
}

/** Makes Google redirect with the request's state and these parameters. */
function mockRedirect(params) {
  openBrowser.mockImplementation(async (_url, redirectUri) => {
    const query = new URLSearchParams({ state: getAuthorizationParams().state, ...params });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client';
  globalThis.fetch = requestToken;
  Platform.OS = 'ios';
  mockRedirect({ code: 'granted-code' });
  apiMock.onPost('/auth/code-exchange').reply(200, { idToken: 'android-id' });
});

test.each([
  ['ios', 'ios-client', 'app.fanchant:/oauthredirect'],
  ['android', 'web-client', 'https://api.example/auth/callback'],
])('%s requests a code with PKCE for its own client', async (platform, clientId, redirectUri) => {
  Platform.OS = platform;

  await signInProvider.requestIdToken();

  expect(getAuthorizationParams()).toMatchObject({
    client_id: clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    code_challenge_method: 'S256',
  });
});

test('iOS exchanges the code with Google', async () => {
  const idToken = await signInProvider.requestIdToken();

  expect(idToken).toBe('ios-id');
  expect(parseQuery(requestToken.mock.lastCall[1].body)).toMatchObject({
    code: 'granted-code',
    code_verifier: expect.any(String),
  });
});

test('Android exchanges the code through the server', async () => {
  Platform.OS = 'android';

  const idToken = await signInProvider.requestIdToken();

  expect(idToken).toBe('android-id');
  expect(JSON.parse(apiMock.history.post[0].data)).toEqual({
    code: 'granted-code',
    codeVerifier: expect.any(String),
  });
});

test('closing the browser cancels', async () => {
  openBrowser.mockResolvedValue({ type: 'cancel' });

  await expect(signInProvider.requestIdToken()).resolves.toBeNull();
});

test('declining the consent screen cancels', async () => {
  mockRedirect({ error: 'access_denied' });

  await expect(signInProvider.requestIdToken()).resolves.toBeNull();
});

test('a redirect with another state is rejected', async () => {
  mockRedirect({ code: 'granted-code', state: 'another-state' });

  await expect(signInProvider.requestIdToken()).rejects.toMatchObject({ code: 'sign_in_rejected' });
});
