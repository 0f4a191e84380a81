import { useQuery } from '@tanstack/react-query';
import { listPopularHashtagsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { rankHotArtists } from '../artists/rankHotArtists';
import { useArtistCatalog } from '../catalog/useArtistCatalog';

const SUGGESTED_ARTIST_COUNT = 6;

/** A list is empty until it has loaded. Search works without suggestions. */
export function useSearchSuggestions() {
  const { data: catalog = [] } = useArtistCatalog();
  const { data: hashtags = [] } = useQuery({
    ...listPopularHashtagsOptions(),
    select: page => page.items.map(match => match.hashtag),
  });

  return { artists: rankHotArtists(catalog, SUGGESTED_ARTIST_COUNT), hashtags };
}
