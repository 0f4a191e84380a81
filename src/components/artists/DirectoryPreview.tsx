import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import type { ArtistSummary } from '../../services/api/generated';
import { ArtistLinkTiles } from '../catalog/ArtistLinkTiles';

const TILE_COUNT = 6;

/** A few tiles: followed artists first, and Entertainment last. */
export function DirectoryPreview({ catalog }: { catalog: ArtistSummary[] }) {
  const followedIds = useFollowedArtistIds() ?? [];
  const artists = catalog
    .filter(artist => artist.type !== 'entertainment')
    .sort(
      (first, second) =>
        Number(followedIds.includes(second.id)) - Number(followedIds.includes(first.id)),
    )
    .slice(0, TILE_COUNT - 1)
    .concat(catalog.filter(artist => artist.type === 'entertainment'));

  return <ArtistLinkTiles artists={artists} />;
}
