import Flame from 'lucide-react-native/icons/flame';
import { ChartBanner } from '../../components/artists/ChartBanner';
import { HotArtistRow } from '../../components/artists/HotArtistRow';
import { RankedRowsSkeleton } from '../../components/artists/RankedRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { rankHotArtists } from '../../hooks/artists/rankHotArtists';
import { useArtistCatalog } from '../../hooks/catalog/useArtistCatalog';
import { useSinglePageQuery } from '../../hooks/useSinglePageQuery';
import { radii } from '../../theme';

const HOT_ARTIST_COUNT = 50;

export function HotArtistsScreen() {
  const catalog = useSinglePageQuery(useArtistCatalog());
  const artists = rankHotArtists(catalog.items, HOT_ARTIST_COUNT);
  const [topArtist] = artists;

  return (
    <Screen title="Hot Artists">
      <PagedList
        query={{ ...catalog, items: artists }}
        rowGap={0}
        header={
          <ChartBanner
            description="Ranked by new fans and trending stories."
            topEntry={topArtist && { title: topArtist.name, artistId: topArtist.id }}
          />
        }
        renderItem={({ item, index }) => <HotArtistRow artist={item} rank={index + 1} />}
        skeleton={<RankedRowsSkeleton imageRadius={radii.pill} />}
        failureTitle="Couldn’t load artists"
        emptyState={
          <StatusMessage
            icon={Flame}
            title="The chart is warming up"
            message="Artists are ranked every few minutes."
            action={{ label: 'Check again', variant: 'outline', onPress: catalog.refresh }}
          />
        }
      />
    </Screen>
  );
}
