import type { FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  ActivityIndicator,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import type { TimelineRow } from '../../hooks/messages/timeline';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { MessageOutput } from '../../services/api/generated';
import { getMessageKey, isAcknowledged } from '../../stores/outboxStore';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { RecyclingList } from '../ui/RecyclingList';
import { OfflineCard, RetryCard } from '../ui/RetryCard';
import { Text } from '../ui/Text';
import { type ChatMessageHandlers, ChatMessageRow } from './ChatMessageRow';
import { ChatSkeleton } from './ChatSkeleton';

const SCROLL_BEHAVIOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25 };

interface ChatMessageListProps extends ChatMessageHandlers {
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
    loading: <ActivityIndicator aria-label="Loading earlier messages" color={colors.textMuted} />,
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
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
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

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.status}>
        {history.status === 'loading' && <ChatSkeleton />}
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
        data={rows}
        keyExtractor={row => getMessageKey(row.message)}
        getItemType={row => (row.message.image ? 'image' : 'text')}
        renderItem={({ item }) => <ChatMessageRow {...item} {...handlers} />}
        ListHeaderComponent={<EarlierMessagesStatus history={history} />}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        onStartReached={history.nextPageStatus === 'failed' ? undefined : history.loadNextPage}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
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
