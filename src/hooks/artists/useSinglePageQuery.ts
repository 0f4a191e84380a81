import { onlineManager, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { getLoadStatus } from '../loadStatus';
import type { PagedQuery } from '../usePagedQuery';

/** Tracks a pull-to-refresh. Offline, the requests would pause and the spinner never end. */
export function useRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}

/** Presents the query of a list that has no cursor to PagedList. */
export function useSinglePageQuery<Item>(query: UseQueryResult<Item[], unknown>): PagedQuery<Item> {
  return {
    ...useRefresh(query.refetch),
    items: query.data ?? [],
    status: getLoadStatus(query),
    nextPageStatus: 'loaded',
    loadNextPage: () => {},
  };
}
