import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { ArtistSummary } from '../../services/api/generated';
import { spacing } from '../../theme';
import { ArtistTile, TILE_INSET, useTileLayout } from './ArtistTile';

/** Rows of tiles that open the artists' pages. The parent has the screen's side padding. */
export function ArtistLinkTiles({ artists }: { artists: ArtistSummary[] }) {
  const navigation = useNavigation();
  const { tileSize } = useTileLayout(spacing.lg);

  return (
    <View style={styles.grid}>
      {artists.map(artist => (
        <ArtistTile
          key={artist.id}
          artist={artist}
          {...tileSize}
          onPress={artistId => navigation.navigate('Artist', { artistId })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_INSET },
});
