import { AlbumScreen } from '../../screens/artists/AlbumScreen';
import { ArtistDirectoryScreen } from '../../screens/artists/ArtistDirectoryScreen';
import { ArtistScreen } from '../../screens/artists/ArtistScreen';
import { HotArtistsScreen } from '../../screens/artists/HotArtistsScreen';
import { MusicVideoScreen } from '../../screens/artists/MusicVideoScreen';
import { SongsScreen } from '../../screens/artists/SongsScreen';
import { RootStack } from '../RootStack';

export const artistScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Artist" component={ArtistScreen} />
    <RootStack.Screen name="ArtistDirectory" component={ArtistDirectoryScreen} />
    <RootStack.Screen name="HotArtists" component={HotArtistsScreen} />
    <RootStack.Screen name="Songs" component={SongsScreen} />
    <RootStack.Screen name="Album" component={AlbumScreen} />
    <RootStack.Screen name="MusicVideo" component={MusicVideoScreen} />
  </RootStack.Group>
);
