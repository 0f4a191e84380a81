import { listAlbumsInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { getSeed } from '../../utils/seeds';
import { usePagedQuery } from '../usePagedQuery';

/**
 * The seed of an album's drawn cover: its index among the artist's cached albums, so that listed
 * covers differ, or else a hash of albumId. It makes no request.
 */
export function useAlbumSeed(artistId: string, albumId: string): number {
  const albums = usePagedQuery({
    ...listAlbumsInfiniteOptions({ path: { id: artistId } }),
    enabled: false,
  });
  const index = albums.items.findIndex(album => album.id === albumId);
  return index >= 0 ? index : getSeed(albumId);
}
