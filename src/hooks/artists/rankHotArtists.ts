import type { ArtistSummary } from '../../services/api/generated';

/** Ranks the catalog by hotScore, without Entertainment. Equal scores keep the catalog's order. */
export function rankHotArtists(catalog: ArtistSummary[], artistCount: number): ArtistSummary[] {
  return catalog
    .filter(artist => artist.type !== 'entertainment')
    .sort((first, second) => second.hotScore - first.hotScore)
    .slice(0, artistCount);
}
