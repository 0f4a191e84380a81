import { useQuery } from '@tanstack/react-query';
import type { SearchResults } from '../../services/api/generated';
import { searchAllOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { useIsOnline } from '../useIsOnline';

export function hasMatches({ artists, hashtags, items, fans }: SearchResults): boolean {
  return [artists, hashtags, items, fans].some(matches => matches.length > 0);
}

/** The previous query's matches stay visible while the next ones load. */
export function useSearchResults(query: string) {
  const isOnline = useIsOnline();
  return useQuery({
    ...searchAllOptions({ query: { query } }),
    placeholderData: previous =>
      isOnline && previous && hasMatches(previous) ? previous : undefined,
  });
}
