import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Disc3 from 'lucide-react-native/icons/disc-3';
import { StyleSheet } from 'react-native';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import type { SongOutput } from '../../services/api/generated';
import { radii } from '../../theme';
import { RANKED_IMAGE_SIZE, RankedRow } from '../artists/RankedRow';
import { Icon } from '../ui/Icon';
import { AlbumArtwork } from './Artwork';

/** Opens the song's video, or else its album. */
export function SongRow({ song }: { song: SongOutput }) {
  const navigation = useNavigation();
  const [artist] = useArtists([song.artistId]);

  function openSong() {
    if (song.musicVideoId) navigation.navigate('MusicVideo', { videoId: song.musicVideoId });
    else if (song.albumId) navigation.navigate('Album', { albumId: song.albumId });
  }

  return (
    <RankedRow
      rank={song.rank}
      image={
        <AlbumArtwork
          url={song.coverUrl}
          artistId={song.artistId}
          subjectId={song.albumId ?? song.id}
          style={styles.cover}
        />
      }
      title={song.title}
      detail={[artist?.name, song.albumName].filter(Boolean).join(' · ')}
      accessory={<Icon icon={song.musicVideoId ? CirclePlay : Disc3} size={24} />}
      onPress={openSong}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: RANKED_IMAGE_SIZE, borderRadius: radii.md },
});
