import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useArtistCatalog } from '../../hooks/catalog/useArtistCatalog';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import type { ArtistSummary } from '../../services/api/generated';
import { spacing } from '../../theme';
import { filterArtists } from '../../utils/artistSearch';
import { QueryView } from '../ui/QueryView';
import { RecyclingList } from '../ui/RecyclingList';
import { SearchField } from '../ui/SearchField';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { ArtistTile, TILE_INSET, TILE_RADIUS, useTileLayout } from './ArtistTile';

const GRID_PADDING = spacing.xl - TILE_INSET;
const ENTERTAINMENT_TILE_INDEX = 8;

interface ArtistGridProps {
  /** When given, the tiles are checkboxes. */
  selectedIds?: string[];
  onPressArtist: (artistId: string) => void;
  bottomPadding?: number;
}

/** Moves Entertainment to the first rows of tiles, where fans see that it exists. */
function orderTiles(catalog: ArtistSummary[]): ArtistSummary[] {
  const artists = catalog.filter(artist => artist.type !== 'entertainment');
  return [
    ...artists.slice(0, ENTERTAINMENT_TILE_INDEX),
    ...catalog.filter(artist => artist.type === 'entertainment'),
    ...artists.slice(ENTERTAINMENT_TILE_INDEX),
  ];
}

/** The whole catalog as tiles, under a search field. */
export function ArtistGrid({ selectedIds, onPressArtist, bottomPadding = 0 }: ArtistGridProps) {
  const catalog = useArtistCatalog();
  const [searchText, setSearchText] = useState('');
  const { columnCount, tileSize } = useTileLayout(spacing.xl);
  const isTextEnlarged = useIsTextEnlarged();

  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField
          label="Search artists"
          placeholder={isTextEnlarged ? 'Search artists' : 'Search groups, soloists, 한글…'}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryView
        query={catalog}
        skeleton={<GridSkeleton />}
        failureTitle="Couldn’t load artists"
        statusStyle={styles.status}
      >
        {artists => (
          <RecyclingList
            // A new search starts at the top.
            key={searchText}
            data={filterArtists(orderTiles(artists), searchText)}
            numColumns={columnCount}
            keyExtractor={artist => artist.id}
            renderItem={({ item }) => (
              <ArtistTile
                artist={item}
                {...tileSize}
                isSelected={selectedIds?.includes(item.id)}
                onPress={onPressArtist}
              />
            )}
            ListEmptyComponent={
              <StatusMessage
                icon={SearchX}
                title="Not in the catalog yet"
                message="Entertainment covers other artists, actors and dramas."
                action={{
                  label: 'Show Entertainment',
                  variant: 'outline',
                  onPress: () => setSearchText('Entertainment'),
                }}
              />
            }
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{
              paddingHorizontal: GRID_PADDING,
              paddingBottom: bottomPadding + spacing.lg,
            }}
          />
        )}
      </QueryView>
    </View>
  );
}

function GridSkeleton() {
  const { tileSize } = useTileLayout(spacing.xl);

  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: 12 }, (_, index) => (
        <View key={index} style={[styles.skeletonTile, tileSize]}>
          <SkeletonBlock height="100%" radius={TILE_RADIUS} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  search: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  status: { paddingHorizontal: spacing.xl },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -TILE_INSET },
  skeletonTile: { padding: TILE_INSET },
});
