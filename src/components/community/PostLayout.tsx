import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PostOutput } from '../../services/api/generated';
import { spacing } from '../../theme';
import { ArtistChips } from '../catalog/ArtistChips';
import { EngagementBar } from '../engagement/EngagementBar';
import { Card } from '../ui/Card';
import { PostByline } from './PostByline';
import { PostVideo } from './PostVideo';

interface PostLayoutProps {
  post: PostOutput;
  caption: ReactNode;
  /** Shown unless the post is a video. */
  images: ReactNode;
  onPressComments: () => void;
}

/** The card of a live post, in lists and in Post Detail. */
export function PostLayout({ post, caption, images, onPressComments }: PostLayoutProps) {
  const [firstMedia] = post.media;

  return (
    <Card role="article" isPadded={false} testID={`post-${post.id}`}>
      <View style={styles.body}>
        <PostByline post={post} />
        {caption}
        {firstMedia?.kind === 'image' && images}
        {firstMedia?.kind === 'video' && <PostVideo video={firstMedia} />}
        <ArtistChips artistIds={post.artistIds} />
      </View>
      <EngagementBar targetType="post" target={post} onPressComments={onPressComments} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
