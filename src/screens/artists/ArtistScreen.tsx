import { ArtistPageSkeleton } from '../../components/artists/ArtistPageSkeleton';
import { parseArtistTab } from '../../components/artists/ArtistTabs';
import { CollapsingArtistPage } from '../../components/artists/CollapsingArtistPage';
import { QueryScreen } from '../../components/ui/QueryScreen';
import { useArtistDetail } from '../../hooks/artists/useArtistDetail';
import type { ScreenProps } from '../../types/navigation';

export function ArtistScreen({ navigation, route }: ScreenProps<'Artist'>) {
  const query = useArtistDetail(route.params.artistId);

  return (
    <QueryScreen title="Artist" query={query} skeleton={<ArtistPageSkeleton />}>
      {artist => (
        <CollapsingArtistPage
          // A link to another artist reuses the screen, and must start at the top.
          key={artist.id}
          artist={artist}
          tab={parseArtistTab(route.params.tab)}
          onChangeTab={tab => navigation.setParams({ tab })}
        />
      )}
    </QueryScreen>
  );
}
