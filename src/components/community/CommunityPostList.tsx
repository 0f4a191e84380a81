import { useNavigation } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef } from 'react';
import { usePostUploads } from '../../hooks/community/usePostUploadQueue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { ListPostsData, PostOutput } from '../../services/api/generated';
import { listPostsInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { ALL_TAB, FOLLOWING_TAB } from '../../stores/communityTabStore';
import type { TabScrollProps } from '../shell/TabScreen';
import { PagedList } from '../ui/PagedList';
import { StatusMessage } from '../ui/StatusMessage';
import { PostListItem } from './PostListItem';
import { PostUploadCard } from './PostUploadCard';
import { PostsSkeleton } from './PostsSkeleton';
import { SuggestedFans } from './SuggestedFans';

function getTabFilter(tab: string): ListPostsData['query'] {
  if (tab === FOLLOWING_TAB) return { following: true };
  return tab === ALL_TAB ? {} : { artistId: tab };
}

function renderPost({ item }: ListRenderItemInfo<PostOutput>) {
  return <PostListItem post={item} />;
}

function NoPostsMessage() {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  return (
    <StatusMessage
      icon={Images}
      title="No posts yet"
      message="Start the conversation with a photo, a meme or a fancam."
      action={{
        label: 'Share the first post',
        ...guardWrite(() => navigation.navigate('Composer')),
      }}
    />
  );
}

export function CommunityPostList({ tab, ...scrollProps }: TabScrollProps & { tab: string }) {
  const list = useRef<FlashListRef<PostOutput>>(null);
  const uploads = usePostUploads();
  const newestUploadId = uploads.at(-1)?.clientPostId;
  const posts = usePagedQuery({
    ...listPostsInfiniteOptions({ query: getTabFilter(tab) }),
    // Following changes with every follow, so a tab reloads whenever it opens.
    refetchOnMount: 'always',
    // Returning from another app must not move the post that the fan was reading.
    refetchOnWindowFocus: false,
  });

  useEffect(() => {
    if (newestUploadId) list.current?.scrollToTop();
  }, [newestUploadId]);

  return (
    <PagedList
      {...scrollProps}
      listRef={list}
      query={posts}
      renderItem={renderPost}
      header={uploads.map(upload => (
        <PostUploadCard key={upload.clientPostId} upload={upload} />
      ))}
      skeleton={<PostsSkeleton />}
      emptyState={
        tab === FOLLOWING_TAB ? <SuggestedFans onShowPosts={posts.refresh} /> : <NoPostsMessage />
      }
    />
  );
}
