import { AlbumScreen } from '../../screens/artists/AlbumScreen';
import { ArtistDirectoryScreen } from '../../screens/artists/ArtistDirectoryScreen';
import { ArtistScreen } from '../../screens/artists/ArtistScreen';
import { HotArtistsScreen } from '../../screens/artists/HotArtistsScreen';
import { MusicVideoScreen } from '../../screens/artists/MusicVideoScreen';
import { SongsScreen } from '../../screens/artists/SongsScreen';
import { EditorAlbumFormScreen } from '../../screens/editor/EditorAlbumFormScreen';
import { EditorAlbumsScreen } from '../../screens/editor/EditorAlbumsScreen';
import { EditorAnnouncementFormScreen } from '../../screens/editor/EditorAnnouncementFormScreen';
import { EditorAnnouncementsScreen } from '../../screens/editor/EditorAnnouncementsScreen';
import { EditorArtistAlbumsScreen } from '../../screens/editor/EditorArtistAlbumsScreen';
import { EditorEventFormScreen } from '../../screens/editor/EditorEventFormScreen';
import { EditorEventsScreen } from '../../screens/editor/EditorEventsScreen';
import { RootStack } from '../RootStack';

export const artistScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Artist" component={ArtistScreen} />
    <RootStack.Screen name="ArtistDirectory" component={ArtistDirectoryScreen} />
    <RootStack.Screen name="HotArtists" component={HotArtistsScreen} />
    <RootStack.Screen name="Songs" component={SongsScreen} />
    <RootStack.Screen name="Album" component={AlbumScreen} />
    <RootStack.Screen name="MusicVideo" component={MusicVideoScreen} />
    <RootStack.Screen name="EditorAlbumForm" component={EditorAlbumFormScreen} />
    <RootStack.Screen name="EditorAlbums" component={EditorAlbumsScreen} />
    <RootStack.Screen name="EditorAnnouncementForm" component={EditorAnnouncementFormScreen} />
    <RootStack.Screen name="EditorAnnouncements" component={EditorAnnouncementsScreen} />
    <RootStack.Screen name="EditorArtistAlbums" component={EditorArtistAlbumsScreen} />
    <RootStack.Screen name="EditorEventForm" component={EditorEventFormScreen} />
    <RootStack.Screen name="EditorEvents" component={EditorEventsScreen} />
  </RootStack.Group>
);
