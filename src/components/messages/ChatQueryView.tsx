import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getLoadStatus } from '../../hooks/loadStatus';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { QueryView } from '../ui/QueryView';
import { SkeletonBlock } from '../ui/Skeleton';
import { ChatSkeleton } from './ChatSkeleton';

interface ChatQueryViewProps<Data> {
  query: UseQueryResult<Data, unknown>;
  children: (data: Data) => ReactNode;
}

/** QueryView for the query that precedes a ChatView. Its skeleton has ChatView's layout. */
export function ChatQueryView<Data>({ query, children }: ChatQueryViewProps<Data>) {
  const insets = useSafeAreaInsets();

  if (getLoadStatus(query) === 'loading') {
    return (
      <>
        <ChatSkeleton />
        <View style={[styles.composer, { marginBottom: insets.bottom }]}>
          <SkeletonBlock height={TOUCH_TARGET_SIZE} radius={radii.xl} />
        </View>
      </>
    );
  }
  return (
    <QueryView query={query} skeleton={null} failureTitle="Couldn’t load the chat">
      {children}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
