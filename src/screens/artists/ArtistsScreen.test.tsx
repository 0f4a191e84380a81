import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildArtist } from '../../../test/factories/artists';
import { buildSong } from '../../../test/factories/music';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { listArtistsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../services/api/queryClient';
import { ArtistsScreen } from './ArtistsScreen';

beforeEach(() => {
  apiMock.onGet('/events').reply(200, buildPage([]));
});

async function pressSong(song) {
  apiMock.onGet('/songs').reply(200, buildPage([song]));
  await renderScreen(ArtistsScreen);
  fireEvent.press(await screen.findByText(song.title));
}

test('Hot Artists are ranked by hotScore, without Entertainment', async () => {
  const catalog = [
    buildArtist({ hotScore: 1 }),
    buildArtist({ id: 'bts', name: 'BTS', hotScore: 2 }),
    buildArtist({ id: 'entertainment', type: 'entertainment' }),
  ];
  apiMock.onGet('/artists').reply(200, buildPage(catalog));

  await renderScreen(ArtistsScreen);

  const links = await screen.findAllByLabelText(/^Number/);
  expect(links.map(link => link.props.accessibilityLabel)).toEqual([
    'Number 1, BTS',
    'Number 2, TWICE',
  ]);
});

test('no section shows until the announcements above it have loaded', async () => {
  apiMock.onGet('/announcements').reply(() => new Promise(() => {}));
  await queryClient.fetchQuery(listArtistsOptions());

  await renderScreen(ArtistsScreen);

  expect(screen.queryByLabelText(/^Number 1/)).not.toBeOnTheScreen();
});

test('a song opens its video', async () => {
  const song = buildSong();

  await pressSong(song);

  expect(getCurrentRoute()).toMatchObject({
    name: 'MusicVideo',
    params: { videoId: song.musicVideoId },
  });
});

test('a song without a video opens its album', async () => {
  const song = buildSong({ musicVideoId: null });

  await pressSong(song);

  expect(getCurrentRoute()).toMatchObject({ name: 'Album', params: { albumId: song.albumId } });
});
