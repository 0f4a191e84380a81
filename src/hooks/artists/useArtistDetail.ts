import { useQuery } from '@tanstack/react-query';
import { getArtistOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { useArtists } from '../catalog/useArtistCatalog';

/** The catalog's copy of the artist shows at once, also offline, while the request runs. */
export function useArtistDetail(artistId: string) {
  const [summary] = useArtists([artistId]);

  return useQuery({
    ...getArtistOptions({ path: { id: artistId } }),
    initialData: summary && { ...summary, members: [], groupIds: [], bannerUrl: null },
    initialDataUpdatedAt: 0,
  });
}
