import { useQuery } from '@tanstack/react-query';
import {
  listTrendingItemsOptions,
  listUnfilteredTrendingItemsOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '../../services/api/queryClient';
import { useSinglePageQuery } from '../useSinglePageQuery';

export function useTrendingItems() {
  const query = useQuery({
    ...listTrendingItemsOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    select: page => page.items,
  });
  return useSinglePageQuery(query);
}

/** Trending without the editor's own mutes. */
export function useUnfilteredTrendingItems() {
  const query = useQuery({ ...listUnfilteredTrendingItemsOptions(), select: page => page.items });
  return useSinglePageQuery(query);
}
