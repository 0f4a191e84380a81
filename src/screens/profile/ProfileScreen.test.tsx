import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildProfile } from '../../../test/factories/accounts';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { FAN_ID, signInAsFan } from '../../../test/session';
import { ProfileScreen } from './ProfileScreen';

async function renderProfile(fields = {}) {
  const profile = buildProfile({ handle: 'nova_jay', followerCount: 4, ...fields });
  signInAsFan();
  apiMock.onGet(`/users/${profile.id}`).reply(200, profile);
  apiMock.onGet(`/users/${profile.id}/likes`).reply(200, buildPage([]));
  apiMock.onGet('/posts').reply(200, buildPage([]));
  await renderScreen(ProfileScreen, { params: { userId: profile.id } });
  await screen.findByText('No posts yet');
  return profile;
}

function pressButton(name) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

test('a guest is invited to sign in', async () => {
  await renderScreen(ProfileScreen, { params: { userId: FAN_ID } });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the own profile offers Edit instead of Follow', async () => {
  await renderProfile({ id: FAN_ID });

  expect(screen.getByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow @nova_jay' })).toBeNull();
});

test('a follow raises the count before the server answers', async () => {
  await renderProfile();
  apiMock.onPost('/follows').reply(() => new Promise(() => {}));

  await pressButton('Follow @nova_jay');

  expect(await screen.findByRole('button', { name: '5 Followers' })).toBeOnTheScreen();
});

test('a rejected follow is rolled back', async () => {
  const profile = await renderProfile();
  apiMock.onGet(`/users/${profile.id}`).reply(() => new Promise(() => {}));
  apiMock.onPost('/follows').reply(403, { code: 'user_blocked', message: '' });

  await pressButton('Follow @nova_jay');

  expect(await screen.findByText('You can’t interact with this fan.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: '4 Followers' })).toBeOnTheScreen();
});

test('the follower count opens the list', async () => {
  const profile = await renderProfile();

  await pressButton('4 Followers');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ProfileFollows',
    params: { userId: profile.id, kind: 'followers' },
  });
});

test('a hidden Liked grid is explained to visitors', async () => {
  await renderProfile({ isLikedGridPublic: false });

  fireEvent.press(screen.getByRole('tab', { name: 'Liked' }));

  expect(await screen.findByText('Likes are private')).toBeOnTheScreen();
});

test('a hidden Liked grid stays visible to its owner', async () => {
  await renderProfile({ id: FAN_ID, isLikedGridPublic: false });

  fireEvent.press(screen.getByRole('tab', { name: 'Liked' }));

  expect(await screen.findByText('No likes yet')).toBeOnTheScreen();
});

test('a block is sent after its confirmation', async () => {
  const profile = await renderProfile();
  apiMock.onPost('/blocks').reply(204);
  await pressButton('Profile options');
  await pressButton(/^Block/);

  await pressButton('Block');

  await waitFor(() => expect(apiMock.history.post).toHaveLength(1));
  expect(JSON.parse(apiMock.history.post[0].data)).toEqual({ userId: profile.id });
});
