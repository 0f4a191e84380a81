import { useQuery } from '@tanstack/react-query';
import { getDigestOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { useFollowedArtistIds } from '../account/useFollowedArtistIds';

export function useDigest(since: string) {
  const artists = useFollowedArtistIds();
  return useQuery({
    ...getDigestOptions({ query: { artists, since } }),
    staleTime: 10 * 60_000,
    select: digest => digest.sections,
  });
}
