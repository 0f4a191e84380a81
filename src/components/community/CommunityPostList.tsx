import { useNavigation } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef } from 'react';
import { useCommunityPosts } from '../../hooks/community/useCommunityPosts';
import { usePostUploads } from '../../hooks/community/usePostUploadQueue';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { PostOutput } from '../../services/api/generated';
import { FOLLOWING_TAB } from '../../stores/communityTabStore';
import type { TabScrollProps } from '../shell/TabScreen';
import { PagedList } from '../ui/PagedList';
import { StatusMessage } from '../ui/StatusMessage';
import { PostListItem } from './PostListItem';
import { PostUploadCard } from './PostUploadCard';
import { PostsSkeleton } from './PostsSkeleton';
import { SuggestedFans } from './SuggestedFans';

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
  const posts = useCommunityPosts(tab);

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
      failureTitle="Couldn’t load posts"
      emptyState={
        tab === FOLLOWING_TAB ? <SuggestedFans onShowPosts={posts.refresh} /> : <NoPostsMessage />
      }
    />
  );
}
