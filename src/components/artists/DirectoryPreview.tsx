import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import type { ArtistSummary } from '../../services/api/generated';
import { spacing } from '../../theme';
import { ArtistTile, TILE_INSET } from '../catalog/ArtistTile';

const COLUMN_COUNT = 3;
const GRID_PADDING = spacing.lg - TILE_INSET;

/** Two rows of tiles: followed artists first, and Entertainment last. */
export function DirectoryPreview({ catalog }: { catalog: ArtistSummary[] }) {
  const navigation = useNavigation();
  const followedIds = useFollowedArtistIds() ?? [];
  const tileSize = Math.floor((useWindowDimensions().width - 2 * GRID_PADDING) / COLUMN_COUNT);
  const artists = catalog
    .filter(artist => artist.type !== 'entertainment')
    .sort(
      (first, second) =>
        Number(followedIds.includes(second.id)) - Number(followedIds.includes(first.id)),
    )
    .slice(0, 2 * COLUMN_COUNT - 1)
    .concat(catalog.filter(artist => artist.type === 'entertainment'));

  return (
    <View style={styles.grid}>
      {artists.map(artist => (
        <ArtistTile
          key={artist.id}
          artist={artist}
          size={tileSize}
          onPress={artistId => navigation.navigate('Artist', { artistId })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
