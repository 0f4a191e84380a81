import { ChartBanner } from '../../components/artists/ChartBanner';
import { RankedRowsSkeleton } from '../../components/artists/RankedRow';
import { EmptySongChart } from '../../components/music/EmptySongChart';
import { SongRow } from '../../components/music/SongRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useSongChart } from '../../hooks/music/useSongChart';
import { useSinglePageQuery } from '../../hooks/useSinglePageQuery';
import { radii } from '../../theme';

export function SongsScreen() {
  const songs = useSinglePageQuery(useSongChart());

  return (
    <Screen title="Songs">
      <PagedList
        query={songs}
        rowGap={0}
        header={
          <ChartBanner
            description="The songs everyone is talking about."
            topEntry={songs.items[0]}
          />
        }
        renderItem={({ item }) => <SongRow song={item} />}
        skeleton={<RankedRowsSkeleton imageRadius={radii.md} />}
        failureTitle="Couldn’t load songs"
        emptyState={<EmptySongChart onRefresh={songs.refresh} />}
      />
    </Screen>
  );
}
