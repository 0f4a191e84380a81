import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getLoadStatus } from '../../hooks/loadStatus';
import { isMissingResource } from '../../services/api/errors';
import { spacing } from '../../theme';
import { OfflineCard, RetryCard } from './RetryCard';
import { StatusMessage } from './StatusMessage';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data, unknown>;
  skeleton: ReactNode;
  failureTitle?: string;
  /**
   * Replaces the padding around the skeleton and the failure cards. Pass null inside a parent that
   * pads and scrolls them.
   */
  statusStyle?: StyleProp<ViewStyle>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline, failed or not-found state. */
export function QueryView<Data>({
  query,
  skeleton,
  failureTitle,
  statusStyle = styles.status,
  children,
}: QueryViewProps<Data>) {
  const status = isMissingResource(query.error) ? 'missing' : getLoadStatus(query);

  if (query.data !== undefined && status !== 'missing') return children(query.data);

  const statusView = (
    <View style={statusStyle}>
      {status === 'loading' && skeleton}
      {status === 'offline' && <OfflineCard />}
      {status === 'failed' && <RetryCard title={failureTitle} onRetry={query.refetch} />}
      {status === 'missing' && (
        <StatusMessage
          icon={SearchX}
          title="No longer available"
          message="It may have been removed. Go back to keep browsing."
        />
      )}
    </View>
  );
  if (statusStyle === null) return statusView;
  return (
    // With large text on a small phone, a card is taller than the screen.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      style={styles.scrollView}
    >
      {statusView}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  // Matches the padding of ScreenScrollView and PagedList, so that loaded content does not jump.
  status: { padding: spacing.lg, paddingTop: spacing.sm },
});
