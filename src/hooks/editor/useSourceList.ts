import { useDebounce } from 'use-debounce';
import { listSourcesInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import type { SourceFilter } from '../../types/navigation/editorRoutes';
import { usePagedQuery } from '../usePagedQuery';

const DEBOUNCE_DELAY_MS = 250;
const POLL_INTERVAL_MS = 3_000;

export function useSourceList(filter: SourceFilter, searchText: string) {
  const [query] = useDebounce(searchText.trim(), DEBOUNCE_DELAY_MS);

  return usePagedQuery({
    ...listSourcesInfiniteOptions({ query: { query, status: filter === 'all' ? null : filter } }),
    // A saved source is fetched within seconds, and its row shows the result when it arrives.
    refetchInterval: ({ state }) => {
      const sources = state.data?.pages.flatMap(page => page.items) ?? [];
      const isAnyDue = sources.some(source => source.status !== 'paused' && !source.nextFetchAt);
      return isAnyDue && POLL_INTERVAL_MS;
    },
  });
}
