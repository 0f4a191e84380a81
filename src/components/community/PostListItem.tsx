import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { PostOutput } from '../../services/api/generated';
import { Card } from '../ui/Card';
import { ImageMosaic } from './ImageMosaic';
import { PostCaption } from './PostCaption';
import { PostLayout } from './PostLayout';
import { PostStatusMessage } from './PostStatusMessage';

export const PostListItem = memo(function PostListItem({ post }: { post: PostOutput }) {
  const navigation = useNavigation();

  function openDetail(mediaIndex?: number) {
    navigation.dispatch(StackActions.push('PostDetail', { postId: post.id, mediaIndex }));
  }

  if (post.status !== 'live') {
    return (
      <Card isPadded={false}>
        <PostStatusMessage status={post.status} />
      </Card>
    );
  }
  return (
    <PostLayout
      post={post}
      caption={<PostCaption post={post} numberOfLines={5} onPress={() => openDetail()} />}
      images={<ImageMosaic images={post.media} onPressImage={openDetail} />}
      onPressComments={() => openDetail()}
    />
  );
});
