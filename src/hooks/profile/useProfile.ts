import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { PostOutput, ProfileOutput, TargetPreview } from '../../services/api/generated';
import {
  getProfileOptions,
  listPostsInfiniteOptions,
  listUserLikesInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { useCurrentUserId } from '../../stores/sessionStore';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export type ProfileTab = 'posts' | 'liked';

/** Why the viewer cannot see a grid. */
export type GridRestriction = 'blocked' | 'private';

export function useProfile(userId: string) {
  const isSignedIn = useCurrentUserId() !== null;
  return useQuery({
    ...getProfileOptions({ path: { id: userId } }),
    enabled: isSignedIn,
    staleTime: 0,
  });
}

function buildPostPreview(post: PostOutput): TargetPreview {
  return {
    id: post.id,
    targetType: 'post',
    title: post.caption,
    byline: `@${post.author.handle}`,
    authorId: post.author.id,
    thumbUrl: post.thumbUrl,
    mediaKind: post.media[0]?.kind === 'video' ? 'video' : null,
    sourceType: null,
    artistIds: post.artistIds,
  };
}

function getGridRestriction(
  profile: ProfileOutput,
  tab: ProfileTab,
  viewerId: string | null,
): GridRestriction | null {
  if (profile.isBlocked) return 'blocked';
  const canSeeLikes = profile.isLikedGridPublic || profile.id === viewerId;
  return tab === 'liked' && !canSeeLikes ? 'private' : null;
}

export function useProfileGrid(profile: ProfileOutput, tab: ProfileTab) {
  const restriction = getGridRestriction(profile, tab, useCurrentUserId());
  const posts = usePagedQuery({
    ...listPostsInfiniteOptions({ query: { authorId: profile.id } }),
    enabled: tab === 'posts' && !restriction,
    staleTime: 0,
  });
  const likes = usePagedQuery({
    ...listUserLikesInfiniteOptions({ path: { id: profile.id } }),
    enabled: tab === 'liked' && !restriction,
    staleTime: 0,
  });
  const postPreviews = useMemo(() => posts.items.map(buildPostPreview), [posts.items]);
  const tabQuery = tab === 'posts' ? { ...posts, items: postPreviews } : likes;

  const grid: PagedQuery<TargetPreview> = {
    ...tabQuery,
    ...(restriction && { items: [], status: 'loaded', nextPageStatus: 'loaded' }),
    refresh() {
      void invalidateOperations('getProfile');
      if (!restriction) tabQuery.refresh();
    },
  };
  return { grid, restriction };
}
