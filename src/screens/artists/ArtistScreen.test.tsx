import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildArtist } from '../../../test/factories/artists';
import { renderScreen } from '../../../test/renderScreen';
import { useGuestStore } from '../../stores/guestStore';
import { ArtistScreen } from './ArtistScreen';

const params = { artistId: 'twice', tab: 'albums' };

beforeEach(() => {
  const artist = buildArtist({ members: [], groupIds: [], bannerUrl: null });
  apiMock.onGet('/artists/twice').reply(200, artist);
});

test('an unavailable music catalog is reported', async () => {
  apiMock.onGet('/artists/twice/albums').reply(503, { code: 'albums_unavailable', message: '' });

  await renderScreen(ArtistScreen, { params });

  expect(await screen.findByText('Albums unavailable right now')).toBeOnTheScreen();
});

test('an artist without albums has an empty state', async () => {
  apiMock.onGet('/artists/twice/albums').reply(200, buildPage([]));

  await renderScreen(ArtistScreen, { params });

  expect(await screen.findByText('No albums yet')).toBeOnTheScreen();
});

test('a guest’s follow is stored on the phone', async () => {
  await renderScreen(ArtistScreen, { params });

  fireEvent.press(await screen.findByRole('button', { name: 'Follow TWICE' }));

  expect(useGuestStore.getState().artistIds).toEqual(['twice']);
});

test('an archived artist is no longer available', async () => {
  apiMock.onGet('/artists/archived').reply(404, { code: 'not_found', message: '' });

  await renderScreen(ArtistScreen, { params: { artistId: 'archived' } });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
