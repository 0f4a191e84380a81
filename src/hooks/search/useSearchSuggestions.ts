import { useQuery } from '@tanstack/react-query';
import { listPopularHashtagsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { useArtistCatalog } from '../catalog/useArtistCatalog';

const SUGGESTED_ARTIST_COUNT = 6;

/** A list is empty until it has loaded. Search works without suggestions. */
export function useSearchSuggestions() {
  const { data: catalog = [] } = useArtistCatalog();
  const { data: hashtags = [] } = useQuery({
    ...listPopularHashtagsOptions(),
    select: page => page.items.map(match => match.hashtag),
  });
  const artists = catalog
    .filter(artist => artist.type !== 'entertainment')
    .sort((first, second) => second.hotScore - first.hotScore)
    .slice(0, SUGGESTED_ARTIST_COUNT);

  return { artists, hashtags };
}
