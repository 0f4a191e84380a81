import { useNavigation } from '@react-navigation/native';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { useCommentThreads } from '../../hooks/comments/useCommentThreads';
import { useCommentWrites } from '../../hooks/comments/useCommentWrites';
import { useScrollToComment } from '../../hooks/comments/useScrollToComment';
import type { CommentOutput, TargetType } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { Button } from '../ui/Button';
import { PagedList } from '../ui/PagedList';
import { SectionTitle } from '../ui/SectionTitle';
import { StatusMessage } from '../ui/StatusMessage';
import { CommentComposer, type CommentComposerHandle } from './CommentComposer';
import { CommentMenu } from './CommentMenu';
import { CommentsSkeleton } from './CommentsSkeleton';
import { ThreadListItem } from './ThreadListItem';

interface CommentThreadsProps {
  targetType: TargetType;
  target: { id: string; commentCount: number };
  /** The comment of a notification, which shows first and is highlighted. */
  linkedCommentId?: string;
  renderHeader: (startComment: () => void) => ReactNode;
}

interface ThreadsHeaderProps extends Pick<CommentThreadsProps, 'renderHeader'> {
  commentCount: number;
  onStartComment: () => void;
}

function ThreadsHeader({ commentCount, renderHeader, onStartComment }: ThreadsHeaderProps) {
  const styles = useStyles();
  const title = commentCount > 0 ? formatQuantity(commentCount, 'comment') : 'Comments';

  return (
    <>
      {renderHeader(onStartComment)}
      <SectionTitle title={title} style={styles.title} />
    </>
  );
}

/** The body of a detail screen: its header, the comments, and an input above the keyboard. */
export function CommentThreads({
  targetType,
  target,
  linkedCommentId,
  renderHeader,
}: CommentThreadsProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isGuest = useCurrentUserId() === null;
  const composerRef = useRef<CommentComposerHandle>(null);
  const [expandedThreadIds, setExpandedThreadIds] = useState<string[]>([]);
  const [menu, setMenu] = useState<{ comment: CommentOutput; isOpen: boolean }>();

  const reference = { targetType, targetId: target.id };
  const { sentComments, sendComment, deleteComment } = useCommentWrites(reference);
  const threads = useCommentThreads(reference, sentComments, linkedCommentId);
  const listRef = useScrollToComment(threads, sentComments[0]?.id ?? linkedCommentId);
  const isEmpty = threads.status === 'loaded' && threads.items.length === 0;

  const rowHandlers = useMemo(
    () => ({
      onExpand: (threadId: string) => setExpandedThreadIds(ids => [...ids, threadId]),
      onReply: (comment: CommentOutput) => composerRef.current?.startComment(comment),
      onOpenMenu: (comment: CommentOutput) => setMenu({ comment, isOpen: true }),
    }),
    [],
  );

  function startComment() {
    // The section title above the first comment is one touch target high.
    const offset = (listRef.current?.getFirstItemOffset() ?? 0) - TOUCH_TARGET_SIZE;
    listRef.current?.scrollToOffset({ offset, animated: true });
    composerRef.current?.startComment(null);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the footer's bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <PagedList
        listRef={listRef}
        query={threads}
        rowGap={spacing.xs}
        extraData={expandedThreadIds}
        header={
          <ThreadsHeader
            // commentCount includes the comments of blocked fans, which the list omits.
            commentCount={isEmpty ? 0 : target.commentCount}
            renderHeader={renderHeader}
            onStartComment={startComment}
          />
        }
        skeleton={<CommentsSkeleton />}
        failureTitle="Couldn’t load the comments"
        emptyState={
          <StatusMessage
            icon={MessageCircleHeart}
            title="No comments yet"
            message="Be the first to say something."
          />
        }
        renderItem={({ item: thread }) => (
          <ThreadListItem
            thread={thread}
            isExpanded={expandedThreadIds.includes(thread.id)}
            linkedCommentId={linkedCommentId}
            {...rowHandlers}
          />
        )}
        contentContainerStyle={styles.listContent}
      />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        {isGuest ? (
          <Button
            variant="outline"
            label="Sign in to comment"
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <CommentComposer ref={composerRef} targetId={target.id} onSend={sendComment} />
        )}
      </View>
      {menu && (
        <CommentMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onDelete={deleteComment}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  title: { marginTop: spacing.lg, paddingLeft: spacing.xs },
  listContent: { paddingBottom: spacing.lg },
  footer: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
