import { useQuery } from '@tanstack/react-query';
import type { ArtistSummary } from '../../services/api/generated';
import { listArtistsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '../../services/api/queryClient';

function getCatalogOptions() {
  return { ...listArtistsOptions(), ...PERSISTED_QUERY_OPTIONS, staleTime: 10 * 60_000 };
}

/** Every artist, most followed first. */
export function useArtistCatalog() {
  return useQuery({ ...getCatalogOptions(), select: page => page.items });
}

/** The artists of artistIds, in that order, without those that are not in the catalog. */
export function useArtists(artistIds: string[]): ArtistSummary[] {
  const { data } = useQuery({
    ...getCatalogOptions(),
    select: page => artistIds.flatMap(id => page.items.find(artist => artist.id === id) ?? []),
  });
  return data ?? [];
}
