import { randomBytes } from 'node:crypto';
import { API_URL } from './addresses';
import { openAsGuest, seedStorage } from './storage';

/** Calls the API as fan, or as a guest with null. Resolves to the JSON body; throws unless 2xx. */
export async function callApi(fan, method, path, body?) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(fan && { Authorization: `Bearer ${fan.token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Resolves to the fields of GET /me and a token. 'fan1', 'fan2' and 'editor' are samples. */
export async function signInThroughApi(subject, guestArtistIds = []) {
  const body = { idToken: `dev:${subject}`, guestArtistIds };
  const { token, user } = await callApi(null, 'POST', '/auth/session', body);
  return { ...user, token, subject };
}

/** prefix has at most 13 characters. */
export function createUniqueHandle(prefix = 'fan') {
  return `${prefix}_${randomBytes(3).toString('hex')}`;
}

/** Creates an account. Options other than handlePrefix and artistIds are fields of PATCH /me. */
export async function createFan({
  handlePrefix = 'fan',
  artistIds = ['twice', 'bts', 'aespa'],
  ...profile
} = {}) {
  const handle = createUniqueHandle(handlePrefix);
  const fan = await signInThroughApi(handle, artistIds);
  return { ...fan, ...(await callApi(fan, 'PATCH', '/me', { handle, ...profile })) };
}

export async function followEachOther(firstFan, secondFan) {
  await callApi(firstFan, 'POST', '/follows', { userId: secondFan.id });
  await callApi(secondFan, 'POST', '/follows', { userId: firstFan.id });
}

export async function openAsFan(page, fan, path = '/') {
  await seedStorage(page, 'fanchant.session', { token: fan.token, userId: fan.id });
  await openAsGuest(page, path);
}

/** scope is a page or a locator. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Signs in from the Sign-in screen. loginLabel is a sample handle or 'New account'. */
export async function signInThroughPicker(page, loginLabel) {
  await pressButton(page, 'Continue with Google');
  await page.getByRole('dialog', { name: 'Test logins' }).getByText(loginLabel).click();
}

export async function openDrawerRow(page, name) {
  await pressButton(page, 'Open menu');
  await pressButton(page, name);
}
