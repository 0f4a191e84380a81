import Disc3 from 'lucide-react-native/icons/disc-3';
import { StyleSheet } from 'react-native';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { EditorRecordCard } from '../../../components/editor/EditorRecordCard';
import { RECORD_THUMBNAIL_SIZE } from '../../../components/editor/RecordThumbnail';
import { AlbumArtwork } from '../../../components/music/Artwork';
import { useArtists } from '../../../hooks/catalog/useArtistCatalog';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { listAlbumsInfiniteOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import { formatAlbumDetails } from '../../../services/music/albumFormats';
import { radii } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';

export function EditorArtistAlbumsScreen({ navigation, route }: ScreenProps<'EditorArtistAlbums'>) {
  const { artistId } = route.params;
  const [artist] = useArtists([artistId]);
  const query = usePagedQuery(listAlbumsInfiniteOptions({ path: { id: artistId } }));
  const openForm = (albumId?: string) =>
    navigation.navigate('EditorAlbumForm', { artistId, albumId });

  return (
    <EditorListScreen
      title={artist?.name ?? 'Albums'}
      query={query}
      creation={{ label: 'New album', onPress: () => openForm() }}
      failureTitle="Albums unavailable right now"
      emptyState={{
        icon: Disc3,
        title: 'No albums yet',
        message: 'Add the first one, with its cover and tracks.',
      }}
      renderItem={({ item: album }) => (
        <EditorRecordCard
          title={album.title}
          detail={formatAlbumDetails(album)}
          thumbnail={
            <AlbumArtwork
              url={album.coverUrl}
              artistId={artistId}
              subjectId={album.id}
              style={styles.cover}
            />
          }
          onPress={() => openForm(album.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: RECORD_THUMBNAIL_SIZE, borderRadius: radii.md },
});
