import type { FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import {
  ActivityIndicator,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import type { TimelineRow } from '../../hooks/messages/timeline';
import { useMessageJump } from '../../hooks/messages/useMessageJump';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { MessageOutput } from '../../services/api/generated';
import { getMessageKey, hasMessageId, isAcknowledged } from '../../stores/outboxStore';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { RecyclingList } from '../ui/RecyclingList';
import { OfflineCard, RetryCard } from '../ui/RetryCard';
import { Text } from '../ui/Text';
import { ChatMessageRow, type ChatMessageRowProps } from './ChatMessageRow';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageSearchProgress } from './MessageSearchProgress';

const SCROLL_BEHAVIOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25 };
// Autoscroll would return to the bottom when a jump measures the rows that it passes.
const JUMP_SCROLL_BEHAVIOR = { startRenderingFromBottom: true };

type ListRow = TimelineRow & { isHighlighted: boolean };

interface ChatMessageListProps extends Pick<
  ChatMessageRowProps,
  'onOpenImage' | 'onOpenMenu' | 'onReply'
> {
  history: PagedQuery<MessageOutput>;
  rows: TimelineRow[];
  emptyState: ReactNode;
}

/** The status of the next page, or of the first one when the list holds only queued messages. */
function EarlierMessagesStatus({ history }: Pick<ChatMessageListProps, 'history'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasHistory = history.status === 'loaded';
  const status = hasHistory ? history.nextPageStatus : history.status;
  const retryLoad = hasHistory ? history.loadNextPage : history.refresh;
  if (status === 'loaded') return null;
  const content = {
    loading: (
      <ActivityIndicator accessibilityLabel="Loading earlier messages" color={colors.textMuted} />
    ),
    offline: (
      <Text variant="caption" color="textMuted">
        Earlier messages load when you’re online
      </Text>
    ),
    failed: <Button label="Retry earlier messages" variant="plain" onPress={retryLoad} />,
  }[status];
  return <View style={styles.earlierStatus}>{content}</View>;
}

export function ChatMessageList({ history, rows, emptyState, ...handlers }: ChatMessageListProps) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const { targetId, isSearching, jumpToMessage } = useMessageJump(history, rows, index =>
    listRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.5 }),
  );
  // New data also makes FlashList run its pending autoscroll, before the jump instead of during it.
  const listRows = useMemo(
    () => rows.map(row => ({ ...row, isHighlighted: hasMessageId(row.message, targetId) })),
    [rows, targetId],
  );
  const lastMessage = rows.at(-1)?.message;
  const queuedKey = lastMessage && !isAcknowledged(lastMessage) ? getMessageKey(lastMessage) : null;

  // The user's own message scrolls into view from anywhere in the history.
  useEffect(() => {
    if (queuedKey) listRef.current?.scrollToEnd({ animated: true });
  }, [queuedKey]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    setIsScrolledUp(contentSize.height - contentOffset.y > layoutMeasurement.height * 2);
  }

  if (rows.length === 0 && history.status === 'loading') return <ChatSkeleton />;
  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.status}>
        {history.status === 'offline' && <OfflineCard />}
        {history.status === 'failed' && (
          <RetryCard title="Couldn’t load the chat" onRetry={history.refresh} />
        )}
        {history.status === 'loaded' && <View style={styles.emptyState}>{emptyState}</View>}
      </ScrollView>
    );
  }
  return (
    <View style={styles.container}>
      <RecyclingList
        ref={listRef}
        data={listRows}
        keyExtractor={row => getMessageKey(row.message)}
        getItemType={row => (row.message.image ? 'image' : 'text')}
        renderItem={({ item }) => (
          <ChatMessageRow {...item} {...handlers} onJumpToMessage={jumpToMessage} />
        )}
        ListHeaderComponent={<EarlierMessagesStatus history={history} />}
        maintainVisibleContentPosition={targetId ? JUMP_SCROLL_BEHAVIOR : SCROLL_BEHAVIOR}
        onStartReached={history.nextPageStatus === 'failed' ? undefined : history.loadNextPage}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isSearching && <MessageSearchProgress />}
      {isScrolledUp && (
        <IconButton
          icon={ChevronDown}
          label="Jump to the latest message"
          variant="outline"
          onPress={() => listRef.current?.scrollToEnd({ animated: true })}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  status: { flexGrow: 1, padding: spacing.lg },
  emptyState: { flexGrow: 1, justifyContent: 'center' },
  earlierStatus: { minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  jumpButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
}));
