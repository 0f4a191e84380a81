import {
  type InfiniteData,
  onlineManager,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getErrorCode, getErrorMessage } from '../services/api/errors';
import { queryClient } from '../services/api/queryClient';
import { showErrorToast } from '../services/toasts';
import { getLoadStatus, type LoadStatus } from './loadStatus';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

export interface PagedQuery<Item> {
  items: Item[];
  status: LoadStatus;
  /** 'loaded' once the last page has arrived. */
  nextPageStatus: LoadStatus;
  isRefreshing: boolean;
  loadNextPage: () => void;
  refresh: () => void;
}

type PagedQueryOptions<P, E, Key extends QueryKey, Param> = Omit<
  UseInfiniteQueryOptions<P, E, InfiniteData<P>, Key, string | Param>,
  'initialPageParam' | 'getNextPageParam' | 'select'
>;

/** Pages through a list route, given its generated `…InfiniteOptions()`. */
export function usePagedQuery<P extends Page, E, Key extends QueryKey, Param>(
  options: PagedQueryOptions<P, E, Key, Param>,
): PagedQuery<P['items'][number]> {
  const query = useInfiniteQuery({
    // New first rows would shift a scrolled list, as on each return from Android's in-app browser.
    refetchOnWindowFocus: ({ state }) => (state.data?.pages.length ?? 0) <= 1,
    ...options,
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);

  async function refresh() {
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(query.data !== undefined);
    // refetch requests every loaded page in turn.
    queryClient.setQueryData<InfiniteData<P>>(
      options.queryKey,
      data => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    const result = await query.refetch();
    setIsRefreshing(false);
    if (result.isRefetchError) showErrorToast(getErrorMessage(result.error));
  }

  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    const { error } = await query.fetchNextPage({ cancelRefetch: false });
    if (getErrorCode(error) === 'cursor_expired') await refresh();
  }

  function getNextPageStatus(): LoadStatus {
    if (!query.hasNextPage) return 'loaded';
    if (query.isPaused) return 'offline';
    return query.isFetchNextPageError && !query.isFetching ? 'failed' : 'loading';
  }

  return {
    items,
    status: getLoadStatus(query),
    nextPageStatus: getNextPageStatus(),
    isRefreshing,
    loadNextPage,
    refresh,
  };
}
