import { listTrendingItems, listUnfilteredTrendingItems } from '../../services/api/generated';
import {
  listTrendingItemsQueryKey,
  listUnfilteredTrendingItemsQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '../../services/api/queryClient';
import { usePagedQuery } from '../usePagedQuery';

// Trending is a single page without a cursor, so it has no generated infinite options.

export function useTrendingItems() {
  return usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...listTrendingItemsQueryKey(), 'paged'],
    queryFn: async ({ signal }) => (await listTrendingItems({ signal, throwOnError: true })).data,
  });
}

/** Trending without the editor's own mutes. */
export function useUnfilteredTrendingItems() {
  return usePagedQuery({
    queryKey: [...listUnfilteredTrendingItemsQueryKey(), 'paged'],
    queryFn: async ({ signal }) =>
      (await listUnfilteredTrendingItems({ signal, throwOnError: true })).data,
  });
}
