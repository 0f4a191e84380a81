import { useFocusEffect } from '@react-navigation/native';
import type { ListPostsData, PostOutput } from '../../services/api/generated';
import {
  listPostsInfiniteOptions,
  listPostsInfiniteQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { isQueryInvalidated } from '../../services/api/queryCache';
import { queryClient } from '../../services/api/queryClient';
import { ALL_TAB, FOLLOWING_TAB } from '../../stores/communityTabStore';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

function getTabFilter(tab: string): ListPostsData['query'] {
  if (tab === FOLLOWING_TAB) return { following: true };
  return tab === ALL_TAB ? {} : { artistId: tab };
}

function getFollowingQueryKey() {
  return listPostsInfiniteQueryKey({ query: getTabFilter(FOLLOWING_TAB) });
}

/** Defers the refetch to Community's next focus, so that a follow does not move the visible rows. */
export function invalidateFollowingPosts(): void {
  void queryClient.invalidateQueries({ queryKey: getFollowingQueryKey(), refetchType: 'none' });
}

function refetchInvalidatedPosts(): void {
  void queryClient.refetchQueries({
    queryKey: getFollowingQueryKey(),
    type: 'active',
    fetchStatus: 'idle',
    predicate: isQueryInvalidated,
  });
}

export function useCommunityPosts(tab: string): PagedQuery<PostOutput> {
  useFocusEffect(refetchInvalidatedPosts);

  return usePagedQuery({
    ...listPostsInfiniteOptions({ query: getTabFilter(tab) }),
    refetchOnMount: 'always',
    // Returning from another app must not move the post that the fan was reading.
    refetchOnWindowFocus: false,
  });
}
