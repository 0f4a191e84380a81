import { StyleSheet } from 'react-native';
import { useArtistCatalog } from '../../hooks/catalog/useArtistCatalog';
import { useSearchResults } from '../../hooks/search/useSearchResults';
import { filterArtists } from '../../utils/artistSearch';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { RowsSkeleton } from '../ui/Skeleton';
import { ArtistMatches } from './ArtistMatches';
import { ResultGroups } from './ResultGroups';

const MAXIMUM_CACHED_ARTIST_COUNT = 3;

interface TopResultsProps {
  query: string;
  onShowAllHeadlines: () => void;
}

/** The catalog is on the phone, so artists are found before the server answers, and offline. */
function CachedArtistMatches({ query }: { query: string }) {
  const { data: catalog = [] } = useArtistCatalog();
  const artists = filterArtists(catalog, query).slice(0, MAXIMUM_CACHED_ARTIST_COUNT);
  return <ArtistMatches artists={artists.map(artist => ({ ...artist, memberName: null }))} />;
}

export function TopResults(props: TopResultsProps) {
  const resultsQuery = useSearchResults(props.query);

  return (
    <ScreenScrollView>
      {!resultsQuery.data && <CachedArtistMatches query={props.query} />}
      <QueryView
        query={resultsQuery}
        skeleton={
          <Card style={styles.skeleton}>
            <RowsSkeleton rowCount={5} />
          </Card>
        }
        failureTitle="Couldn’t search"
        statusStyle={null}
      >
        {results => <ResultGroups {...props} results={results} />}
      </QueryView>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingVertical: 0 },
});
