import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { spacing } from '../../theme';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';

const MAXIMUM_ROW_COUNT = 12;

/** Shortcuts to the pages of the followed artists. */
export function DrawerArtists() {
  const navigation = useNavigation();
  const artistIds = useFollowedArtistIds();
  const artists = useArtists(artistIds ?? []);
  const openFollowedArtists = () => navigation.navigate('FollowedArtists');

  return (
    <View>
      <SectionTitle
        title="Your artists"
        action={{
          label: 'Manage',
          'aria-label': 'Manage followed artists',
          onPress: openFollowedArtists,
        }}
        style={styles.title}
      />
      {artists.slice(0, MAXIMUM_ROW_COUNT).map(artist => (
        <ListRow
          key={artist.id}
          label={artist.name}
          leading={<ArtistAvatar artist={artist} size={36} />}
          accessory={null}
          onPress={() => navigation.navigate('Artist', { artistId: artist.id })}
        />
      ))}
      {artists.length > MAXIMUM_ROW_COUNT && (
        <ListRow label={`See all ${artists.length}`} onPress={openFollowedArtists} />
      )}
      {artistIds?.length === 0 && (
        <ListRow icon={Plus} label="Follow an artist" onPress={openFollowedArtists} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.md },
});
