import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getLoadStatus } from '../../hooks/loadStatus';
import { isMissingResource } from '../../services/api/errors';
import { spacing } from '../../theme';
import { OfflineCard, RetryCard } from './RetryCard';
import { StatusMessage } from './StatusMessage';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data, unknown>;
  skeleton: ReactNode;
  failureTitle?: string;
  /** Replaces the padding around the skeleton and the failure cards. */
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
  if (isMissingResource(query.error)) {
    return (
      <StatusMessage
        icon={SearchX}
        title="No longer available"
        message="It may have been removed. Go back to keep browsing."
      />
    );
  }
  if (query.data !== undefined) return children(query.data);

  const status = getLoadStatus(query);
  return (
    <View style={statusStyle}>
      {status === 'loading' && skeleton}
      {status === 'offline' && <OfflineCard />}
      {status === 'failed' && <RetryCard title={failureTitle} onRetry={query.refetch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.lg },
});
