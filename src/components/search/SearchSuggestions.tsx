import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSearchSuggestions } from '../../hooks/search/useSearchSuggestions';
import { spacing } from '../../theme';
import { ArtistTile, TILE_INSET } from '../catalog/ArtistTile';
import { HashtagChips } from '../content/HashtagChips';
import { SearchSection } from './SearchSection';

const COLUMN_COUNT = 3;

export function SearchSuggestions() {
  const navigation = useNavigation();
  const { artists, hashtags } = useSearchSuggestions();
  const gridWidth = useWindowDimensions().width - 2 * (spacing.lg - TILE_INSET);

  return (
    <>
      {artists.length > 0 && (
        <SearchSection title="Hot right now">
          <View style={styles.grid}>
            {artists.map(artist => (
              <ArtistTile
                key={artist.id}
                artist={artist}
                size={Math.floor(gridWidth / COLUMN_COUNT)}
                onPress={artistId => navigation.navigate('Artist', { artistId })}
              />
            ))}
          </View>
        </SearchSection>
      )}
      {hashtags.length > 0 && (
        <SearchSection title="Popular hashtags">
          <HashtagChips hashtags={hashtags} />
        </SearchSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_INSET },
});
