import { keepPreviousData } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import type { FanSummary } from '../../services/api/generated';
import { listFollowingInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { useCurrentUserId } from '../../stores/sessionStore';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

const SEARCH_DELAY_MS = 250;

export function useFollowedFans(searchText: string): PagedQuery<FanSummary> {
  const userId = useCurrentUserId();
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);

  return usePagedQuery({
    ...listFollowingInfiniteOptions({ path: { id: userId ?? '' }, query: { query } }),
    enabled: userId !== null,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
