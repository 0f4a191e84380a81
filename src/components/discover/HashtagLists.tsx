import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import Images from 'lucide-react-native/icons/images';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import {
  listHashtagItemsInfiniteOptions,
  listPostsInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { useCurrentUserId } from '../../stores/sessionStore';
import { SignInInvitation } from '../account/SignInInvitation';
import { PostListItem } from '../community/PostListItem';
import { PostsSkeleton } from '../community/PostsSkeleton';
import { ContentItemList } from '../content/ContentItemList';
import { PagedList } from '../ui/PagedList';
import { StatusMessage } from '../ui/StatusMessage';

export function HashtagItemList({ hashtag }: { hashtag: string }) {
  const navigation = useNavigation();
  const items = usePagedQuery(listHashtagItemsInfiniteOptions({ path: { hashtag } }));

  return (
    <ContentItemList
      query={items}
      emptyState={
        <StatusMessage
          icon={Hash}
          title="Nothing here yet"
          message={`No news, photos or videos have #${hashtag}. Try Fan posts, or search for it.`}
          action={{
            label: 'Search',
            onPress: () => navigation.navigate('Search', { initialText: hashtag }),
          }}
        />
      }
    />
  );
}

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
      <SignInInvitation
        icon={Images}
        title="See what fans are posting"
        message={`Sign in for the photos, memes and videos that fans tagged #${hashtag}.`}
      />
    );
  }

  return (
    <PagedList
      query={posts}
      renderItem={({ item }) => <PostListItem post={item} />}
      skeleton={<PostsSkeleton />}
      emptyState={
        <StatusMessage
          icon={Images}
          title="No posts yet"
          message={`Be the first fan to post with #${hashtag}.`}
          action={{ label: 'Create a post', ...guardWrite(() => navigation.navigate('Composer')) }}
        />
      }
    />
  );
}
