import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenProfile } from '../../hooks/profile/useOpenProfile';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import type { PostOutput } from '../../services/api/generated';
import { openPostOptions } from '../../stores/postOptionsStore';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatAge } from '../../utils/dates';
import { FollowButton } from '../profile/FollowButton';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

export function PostByline({ post }: { post: PostOutput }) {
  const openProfile = useOpenProfile();
  const isTextEnlarged = useIsTextEnlarged();
  const { author } = post;
  const age = formatAge(post.createdAt);
  // Once shown, the button stays for this post, so that a tap on it can be undone.
  const [followablePostId, setFollowablePostId] = useState(author.isFollowing ? null : post.id);
  if (!author.isFollowing && followablePostId !== post.id) setFollowablePostId(post.id);
  // An enlarged Follow button would hide the handle. The options sheet has the same action.
  const hasFollowButton = followablePostId === post.id && !isTextEnlarged;

  return (
    <View style={styles.row}>
      <Pressable role="link" onPress={() => openProfile(author.id)} style={styles.author}>
        <Avatar user={author} />
        <View style={styles.names}>
          <Text variant="bodyStrong" numberOfLines={1}>{`@${author.handle}`}</Text>
          <Text variant="caption" color="textMuted">
            {author.role === 'editor' ? `Editor · ${age}` : age}
          </Text>
        </View>
      </Pressable>
      {hasFollowButton && <FollowButton user={author} variant="outline" />}
      <IconButton icon={Ellipsis} label="Post options" onPress={() => openPostOptions(post)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  author: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  names: { flex: 1, marginRight: spacing.xs },
});
