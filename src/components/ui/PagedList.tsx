import { useScrollToTop } from '@react-navigation/native';
import { type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useCallback, useRef } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme';
import { RecyclingList } from './RecyclingList';
import { OfflineCard, RetryCard } from './RetryCard';

export interface PagedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  query: PagedQuery<Item>;
  skeleton: ReactNode;
  emptyState: ReactNode;
  header?: ReactNode;
  /** Shown after the last page of a list that has items. */
  endMarker?: ReactNode;
  failureTitle?: string;
  rowGap?: number;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A FlashList with pull-to-refresh, infinite scroll and every loading state. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  emptyState,
  header,
  endMarker,
  failureTitle,
  rowGap = spacing.lg,
  listRef,
  progressViewOffset,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const ownListRef = useRef<FlashListRef<Item>>(null);
  const list = listRef ?? ownListRef;
  const Separator = useCallback(() => <View style={{ height: rowGap }} />, [rowGap]);
  const { items, status, nextPageStatus } = query;
  const hasItems = items.length > 0;
  useScrollToTop(list);

  const emptyContent = {
    loading: skeleton,
    offline: <OfflineCard />,
    failed: null,
    loaded: emptyState,
  }[status];
  const footerContent = {
    loading: <ActivityIndicator accessibilityLabel="Loading more" color={colors.textMuted} />,
    offline: <OfflineCard />,
    failed: <RetryCard title="Couldn’t load more" onRetry={query.loadNextPage} />,
    loaded: status === 'loaded' && endMarker,
  }[nextPageStatus];

  return (
    <RecyclingList
      ref={list}
      data={items}
      keyExtractor={item => item.id}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View>
          {header}
          {status === 'failed' && (
            <View style={styles.failure}>
              <RetryCard title={failureTitle} onRetry={query.refresh} />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={<View>{emptyContent}</View>}
      ListFooterComponent={
        hasItems && footerContent ? <View style={styles.footer}>{footerContent}</View> : null
      }
      refreshControl={
        <RefreshControl
          refreshing={query.isRefreshing}
          onRefresh={query.refresh}
          progressViewOffset={progressViewOffset}
          tintColor={colors.textMuted}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      onEndReached={nextPageStatus === 'failed' ? undefined : query.loadNextPage}
      onEndReachedThreshold={1.5}
      // A refresh must reveal the new first rows instead of holding the old ones in place.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ])}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  failure: { marginBottom: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
