import type { UseQueryResult } from '@tanstack/react-query';
import { getErrorMessage } from '../services/api/errors';
import { showErrorToast } from '../services/toasts';
import { getLoadStatus } from './loadStatus';
import type { PagedQuery } from './usePagedQuery';
import { useRefresh } from './useRefresh';

/** Presents the query of a list that has no cursor to PagedList. */
export function useSinglePageQuery<Item>(query: UseQueryResult<Item[], unknown>): PagedQuery<Item> {
  async function refetch() {
    const result = await query.refetch();
    if (result.isRefetchError) showErrorToast(getErrorMessage(result.error));
  }

  return {
    ...useRefresh(refetch),
    items: query.data ?? [],
    status: getLoadStatus(query),
    nextPageStatus: 'loaded',
    loadNextPage: () => {},
  };
}
