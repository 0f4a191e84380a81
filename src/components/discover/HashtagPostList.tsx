import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { listPostsInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { useCurrentUserId } from '../../stores/sessionStore';
import { SignInInvitation } from '../account/SignInInvitation';
import { PostListItem } from '../community/PostListItem';
import { PostsSkeleton } from '../community/PostsSkeleton';
import { PagedList } from '../ui/PagedList';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { StatusMessage } from '../ui/StatusMessage';

export function HashtagPostList({ hashtag }: { hashtag: string }) {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const isGuest = useCurrentUserId() === null;
  const posts = usePagedQuery({
    ...listPostsInfiniteOptions({ query: { hashtag } }),
    enabled: !isGuest,
  });

  if (isGuest) {
    return (
      <ScreenScrollView>
        <SignInInvitation
          icon={Images}
          title="See what fans are posting"
          message={`Sign in for the photos, memes and videos that fans tagged #${hashtag}.`}
        />
      </ScreenScrollView>
    );
  }

  return (
    <PagedList
      query={posts}
      renderItem={({ item }) => <PostListItem post={item} />}
      skeleton={<PostsSkeleton />}
      failureTitle="Couldn’t load posts"
      emptyState={
        <StatusMessage
          icon={Images}
          title="No posts yet"
          message={`Be the first fan to post with #${hashtag}.`}
          action={{
            label: 'Create a post',
            ...guardWrite(() => navigation.navigate('Composer', { hashtag })),
          }}
        />
      }
    />
  );
}
