import { useSongChart } from '../../hooks/music/useSongChart';
import { radii } from '../../theme';
import { RankedRowsSkeleton } from '../artists/RankedRow';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { EmptySongChart } from './EmptySongChart';
import { SongRow } from './SongRow';

const PREVIEW_SONG_COUNT = 3;

export function SongChartPreview() {
  const songChart = useSongChart();

  return (
    <QueryView
      query={songChart}
      skeleton={<SongChartPreviewSkeleton />}
      failureTitle="Couldn’t load songs"
      statusStyle={null}
    >
      {songs =>
        songs.length > 0 ? (
          songs.slice(0, PREVIEW_SONG_COUNT).map(song => <SongRow key={song.id} song={song} />)
        ) : (
          <Card isPadded={false}>
            <EmptySongChart onRefresh={songChart.refetch} />
          </Card>
        )
      }
    </QueryView>
  );
}

export function SongChartPreviewSkeleton() {
  return <RankedRowsSkeleton rowCount={PREVIEW_SONG_COUNT} imageRadius={radii.md} />;
}
