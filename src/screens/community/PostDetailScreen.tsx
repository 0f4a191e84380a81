import Images from 'lucide-react-native/icons/images';
import { GuestScreen } from '../../components/account/GuestScreen';
import { CommentThreads } from '../../components/comments/CommentThreads';
import { ImagePager } from '../../components/community/ImagePager';
import { PostCaption } from '../../components/community/PostCaption';
import { PostLayout } from '../../components/community/PostLayout';
import { PostStatusMessage } from '../../components/community/PostStatusMessage';
import { PostsSkeleton } from '../../components/community/PostsSkeleton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useOpenCommunity } from '../../hooks/community/useOpenCommunity';
import { usePost } from '../../hooks/community/usePost';
import type { PostOutput } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import type { RootRoutes, ScreenProps } from '../../types/navigation';

function PostWithComments({ postId, mediaIndex, commentId }: RootRoutes['PostDetail']) {
  const query = usePost(postId);
  const openCommunity = useOpenCommunity();

  function renderPost(post: PostOutput) {
    if (post.status !== 'live') {
      const action = { label: 'Go to Community', onPress: openCommunity };
      return (
        <ScreenScrollView>
          <PostStatusMessage status={post.status} action={action} />
        </ScreenScrollView>
      );
    }
    return (
      <CommentThreads
        targetType="post"
        target={post}
        linkedCommentId={commentId}
        renderHeader={startComment => (
          <PostLayout
            post={post}
            caption={<PostCaption post={post} />}
            images={<ImagePager images={post.media} initialIndex={mediaIndex} />}
            onPressComments={startComment}
          />
        )}
      />
    );
  }

  return (
    <QueryView
      query={query}
      skeleton={<PostsSkeleton postCount={1} />}
      failureTitle="Couldn’t load the post"
    >
      {renderPost}
    </QueryView>
  );
}

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>) {
  const isGuest = useCurrentUserId() === null;

  if (isGuest) {
    return (
      <GuestScreen
        screenTitle="Post"
        icon={Images}
        title="Sign in to see this post"
        message="Fans share their posts with other members of Fanchant."
      />
    );
  }
  return (
    <Screen title="Post">
      <PostWithComments key={route.params.postId} {...route.params} />
    </Screen>
  );
}
