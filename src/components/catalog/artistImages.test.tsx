import { fireEvent, screen } from '@testing-library/react-native';
import { buildArtist } from '../../../test/factories/artists';
import { renderScreen } from '../../../test/renderScreen';
import { RemoteImage } from '../ui/RemoteImage';
import { ArtistAvatar } from './ArtistAvatar';
import { ArtistTile } from './ArtistTile';

const artist = buildArtist({ imageUrl: 'https://images.example/twice.jpg' });

test('an avatar shows the initial after its image fails', async () => {
  await renderScreen(() => <ArtistAvatar artist={artist} />);

  fireEvent(screen.UNSAFE_getByType(RemoteImage), 'error');

  expect(screen.getByText('T', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a tile adds the Korean name as a watermark after its image fails', async () => {
  await renderScreen(() => (
    <ArtistTile artist={artist} width={120} height={134} onPress={jest.fn()} />
  ));

  fireEvent(screen.UNSAFE_getByType(RemoteImage), 'error');

  expect(screen.getAllByText(artist.koreanName, { includeHiddenElements: true })).toHaveLength(2);
});
