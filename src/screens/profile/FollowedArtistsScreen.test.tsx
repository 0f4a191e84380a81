import { fireEventAsync, screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { useGuestStore } from '../../stores/guestStore';
import { FollowedArtistsScreen } from './FollowedArtistsScreen';

async function pressArtist(name: string) {
  const tile = await screen.findByRole('checkbox', { name });
  await fireEventAsync.press(tile);
}

test('a guest’s follow is stored on the phone', async () => {
  await renderScreen(FollowedArtistsScreen);

  await pressArtist('BTS');

  expect(useGuestStore.getState().artistIds).toEqual(['bts']);
  expect(apiMock.history.post).toHaveLength(0);
});

test('an account’s follow shows before the server answers', async () => {
  signInAsFan();
  apiMock.onPost('/artist-follows').reply(() => new Promise(() => {}));
  await renderScreen(FollowedArtistsScreen);

  await pressArtist('BTS');

  expect(await screen.findByRole('button', { name: 'Unfollow BTS' })).toBeOnTheScreen();
});

test('a failed unfollow is rolled back', async () => {
  signInAsFan({ followedArtistIds: ['twice'] });
  apiMock.onDelete('/artist-follows').networkError();
  await renderScreen(FollowedArtistsScreen);

  await pressArtist('TWICE');

  await screen.findByText('Check your connection and try again.');
  expect(await screen.findByRole('checkbox', { name: 'TWICE', checked: true })).toBeOnTheScreen();
});
