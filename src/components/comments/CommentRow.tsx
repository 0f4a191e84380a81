import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { DisplayedComment } from '../../hooks/comments/buildThreads';
import { useOpenProfile } from '../../hooks/profile/useOpenProfile';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { CommentOutput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { HashtagText } from '../content/HashtagText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';

export const ROOT_AVATAR_SIZE = 40;
const REPLY_AVATAR_SIZE = 28;

/** What every row of one list has in common. */
export interface SharedCommentProps {
  linkedCommentId?: string;
  onReply: (comment: CommentOutput) => void;
  onOpenMenu: (comment: CommentOutput) => void;
}

function CommentPlaceholder({ comment }: { comment: CommentOutput }) {
  const styles = useStyles();

  return (
    <View style={styles.placeholder}>
      <Icon icon={MessageCircleOff} size={18} color="textMuted" />
      <Text variant="quotation" color="textMuted" style={styles.body}>
        {comment.status === 'removed' ? 'Comment removed' : 'Comment unavailable'}
      </Text>
    </View>
  );
}

export function CommentRow({
  comment,
  linkedCommentId,
  onReply,
  onOpenMenu,
}: SharedCommentProps & { comment: DisplayedComment }) {
  const styles = useStyles();
  const guardWrite = useWriteGuard();
  const openProfile = useOpenProfile();
  const { author, isPending } = comment;

  if (!author) return <CommentPlaceholder comment={comment} />;
  const replyControl = guardWrite(() => onReply(comment));
  return (
    <View
      testID={`comment-${comment.id}`}
      style={[styles.row, comment.id === linkedCommentId && styles.highlighted]}
    >
      <Pressable
        role="link"
        aria-label={`@${author.handle}’s profile`}
        hitSlop={spacing.sm}
        onPress={() => openProfile(author.id)}
      >
        <Avatar user={author} size={comment.parentId ? REPLY_AVATAR_SIZE : ROOT_AVATAR_SIZE} />
      </Pressable>
      <View style={styles.body}>
        <View style={styles.byline}>
          <Text variant="labelStrong" numberOfLines={1} style={styles.handle}>
            {`@${author.handle}`}
          </Text>
          {author.role === 'editor' && <StatusTag label="Editor" color="link" />}
          <Text variant="caption" color="textMuted">
            {isPending ? 'Sending…' : formatAge(comment.createdAt)}
          </Text>
        </View>
        <HashtagText text={comment.text} />
        <Pressable
          aria-label={`Reply to @${author.handle}`}
          hitSlop={spacing.sm}
          disabled={replyControl.disabled || isPending}
          onPress={replyControl.onPress}
          style={styles.replyButton}
        >
          <Text variant="labelStrong" color="textMuted">
            Reply
          </Text>
        </Pressable>
      </View>
      <IconButton
        icon={Ellipsis}
        label={`Options for @${author.handle}’s comment`}
        iconSize={18}
        color="textMuted"
        disabled={isPending}
        onPress={() => onOpenMenu(comment)}
        style={styles.menuButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
  highlighted: { borderWidth: 1, borderColor: colors.link, backgroundColor: colors.surface },
  body: { flex: 1 },
  byline: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    paddingRight: spacing.xxxl,
  },
  handle: { flexShrink: 1, fontSize: 14 },
  replyButton: { minHeight: 28, alignSelf: 'flex-start', justifyContent: 'center' },
  menuButton: { position: 'absolute', top: -2, right: 0 },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
}));
