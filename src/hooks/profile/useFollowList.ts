import { keepPreviousData } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import type { FanSummary } from '../../services/api/generated';
import {
  listFollowersInfiniteOptions,
  listFollowingInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import type { FollowListKind } from '../../types/navigation/accountRoutes';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

const DEBOUNCE_DELAY_MS = 250;

export function useFollowList(
  userId: string,
  kind: FollowListKind,
  searchText: string,
): PagedQuery<FanSummary> {
  // Handles have no spaces, so "nova jay" means nova_jay.
  const [query] = useDebounce(searchText.trim().replace(/\s+/g, '_'), DEBOUNCE_DELAY_MS);
  const request = { path: { id: userId }, query: { query } };
  const followers = usePagedQuery({
    ...listFollowersInfiniteOptions(request),
    enabled: kind === 'followers',
    placeholderData: keepPreviousData,
  });
  const following = usePagedQuery({
    ...listFollowingInfiniteOptions(request),
    enabled: kind === 'following',
    placeholderData: keepPreviousData,
  });
  return kind === 'followers' ? followers : following;
}
