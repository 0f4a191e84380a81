import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../../test/apiMock';
import { buildAlbum } from '../../../../test/factories/music';
import { getCurrentRoute, renderScreen } from '../../../../test/renderScreen';
import { signInAsFan } from '../../../../test/session';
import { LIMITS } from '../../../services/api/limits';
import { EditorAlbumFormScreen } from './EditorAlbumFormScreen';

const album = buildAlbum({ coverUrl: 'https://covers.example/front.jpg' });

async function renderForm() {
  signInAsFan({ role: 'editor' });
  apiMock.onGet(`/albums/${album.id}`).reply(200, album);
  apiMock.onPut(`/editor/albums/${album.id}`).reply(200, album);
  await renderScreen(EditorAlbumFormScreen, { params: { artistId: 'twice', albumId: album.id } });
  await screen.findByDisplayValue(album.title);
}

async function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
  return JSON.parse(apiMock.history.put[0].data);
}

test('an unchanged cover is left out of the request', async () => {
  await renderForm();

  expect(await submitForm()).not.toHaveProperty('coverKey');
});

test('a removed cover is sent as null', async () => {
  await renderForm();

  fireEvent.press(screen.getByRole('button', { name: 'Remove cover' }));

  expect(await submitForm()).toMatchObject({ coverKey: null });
});

test('a malformed track length is rejected beside its field', async () => {
  await renderForm();

  fireEvent.changeText(screen.getByLabelText('Length of track 1'), '3:75');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Like 3:25')).toBeOnTheScreen();
});

test.each(['2024. 5. 27.', '2024/5/27', '2024년 5월 27일'])(
  'the release date %s is normalized',
  async text => {
    await renderForm();

    fireEvent.changeText(screen.getByLabelText('Release date'), text);

    expect((await submitForm()).releaseDate).toBe('2024-05-27');
  },
);

test('a track length accepts a period as its separator', async () => {
  await renderForm();

  fireEvent.changeText(screen.getByLabelText('Length of track 1'), '3.25');

  expect((await submitForm()).tracks[0].durationSeconds).toBe(205);
});

describe('with a lower albumTrackCount', () => {
  const { albumTrackCount } = LIMITS;

  afterEach(() => {
    LIMITS.albumTrackCount = albumTrackCount;
  });

  test('a full album offers no further track', async () => {
    LIMITS.albumTrackCount = album.tracks.length;

    await renderForm();

    expect(screen.queryByRole('button', { name: 'Add track' })).toBeNull();
  });

  test('an album above the limit says how many tracks to remove', async () => {
    LIMITS.albumTrackCount = album.tracks.length - 1;

    await renderForm();

    expect(screen.getByText(/Remove 1 to save/)).toBeOnTheScreen();
  });
});
