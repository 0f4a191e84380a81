import { memo } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Thread } from '../../hooks/comments/buildThreads';
import { useThreadReplies } from '../../hooks/comments/useCommentThreads';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { Button } from '../ui/Button';
import { CommentRow, type SharedCommentProps } from './CommentRow';

interface ThreadListItemProps extends SharedCommentProps {
  thread: Thread;
  isExpanded: boolean;
  onExpand: (threadId: string) => void;
}

export const ThreadListItem = memo(function ThreadListItem({
  thread,
  isExpanded,
  onExpand,
  ...rowProps
}: ThreadListItemProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { replies, hiddenReplyCount, isLoading, hasFailed, loadMoreReplies } = useThreadReplies(
    thread,
    isExpanded,
  );
  const hiddenReplies =
    replies.length > 0
      ? formatQuantity(hiddenReplyCount, 'more reply', 'more replies')
      : formatQuantity(hiddenReplyCount, 'reply', 'replies');

  return (
    <View>
      <CommentRow comment={thread.root} {...rowProps} />
      <View style={styles.replies}>
        {replies.map(reply => (
          <CommentRow key={reply.id} comment={reply} {...rowProps} />
        ))}
        {hiddenReplyCount > 0 && (
          <Button
            variant="plain"
            size="small"
            label={hasFailed ? 'Couldn’t load replies. Retry' : `View ${hiddenReplies}`}
            isLoading={isLoading}
            disabled={!isOnline}
            onPress={() => (isExpanded ? loadMoreReplies() : onExpand(thread.id))}
            style={styles.moreButton}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  // The line runs under the centre of the root's avatar.
  replies: {
    marginLeft: 27,
    paddingLeft: 23,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  moreButton: { alignSelf: 'flex-start', paddingHorizontal: spacing.sm },
}));
