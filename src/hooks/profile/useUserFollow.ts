import { useMutation } from '@tanstack/react-query';
import { followUser, unfollowUser } from '../../services/api/generated';
import {
  invalidateOperations,
  matchEntity,
  updateCachedEntity,
} from '../../services/api/queryCache';
import { queryClient } from '../../services/api/queryClient';
import { invalidateFollowingPosts } from '../community/useCommunityPosts';

const MUTATION_KEY = ['userFollows'];

interface UserFollowChange {
  userId: string;
  isFollowing: boolean;
}

interface FollowableUser {
  id: string;
  isFollowing: boolean;
  followerCount?: number;
}

function saveUserFollow({ userId, isFollowing }: UserFollowChange) {
  return isFollowing ? followUser({ body: { userId } }) : unfollowUser({ query: { userId } });
}

function cacheUserFollow({ userId, isFollowing }: UserFollowChange) {
  updateCachedEntity(matchEntity<FollowableUser>(userId, 'isFollowing'), user => {
    if (user.isFollowing === isFollowing) return user;
    if (user.followerCount === undefined) return { ...user, isFollowing };
    return { ...user, isFollowing, followerCount: user.followerCount + (isFollowing ? 1 : -1) };
  });
}

function reloadAfterLastChange() {
  // A refetch while another change is pending would show the state before that change.
  if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 1) return;
  void invalidateOperations('getProfile', 'listFollowers', 'listFollowing', 'listMutuals');
  invalidateFollowingPosts();
}

/** Returns a function that follows or unfollows, optimistically in every cached list and detail. */
export function useUserFollow(): (change: UserFollowChange) => void {
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: saveUserFollow,
    // Requests run in the order of the taps.
    scope: { id: 'userFollows' },
    onMutate: cacheUserFollow,
    onError: (_error, change) => cacheUserFollow({ ...change, isFollowing: !change.isFollowing }),
    onSettled: reloadAfterLastChange,
  }).mutate;
}
