import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { RowsSkeleton } from '../ui/Skeleton';

interface StoredRecordLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data, unknown>;
  /** Returns a whole screen, such as a FormScreen. */
  children: (record: Data) => ReactNode;
}

/** Shows a screen's loading and failure states until the record that its form edits arrives. */
export function StoredRecordLoader<Data>({
  title,
  query,
  children,
}: StoredRecordLoaderProps<Data>) {
  if (query.data !== undefined) return children(query.data);

  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {children}
      </QueryView>
    </Screen>
  );
}
