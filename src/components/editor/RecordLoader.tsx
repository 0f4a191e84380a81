import { type QueryKey, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormSkeleton } from '../forms/FormSkeleton';
import { QueryScreen } from '../ui/QueryScreen';

interface RecordLoaderProps<Data, Failure, Key extends QueryKey> {
  title: string;
  queryOptions: UseQueryOptions<Data, Failure, Data, Key>;
  /** Returns a whole screen, such as a FormScreen. */
  children: (record: Data) => ReactNode;
}

/** Fetches the record that a form edits, and shows the loading and failure states until then. */
export function RecordLoader<Data, Failure, Key extends QueryKey>({
  title,
  queryOptions,
  children,
}: RecordLoaderProps<Data, Failure, Key>) {
  // A form reads its values once, so it must not start from the copy of an earlier visit.
  const query = useQuery({ ...queryOptions, gcTime: 0 });

  return (
    <QueryScreen title={title} query={query} skeleton={<FormSkeleton />}>
      {children}
    </QueryScreen>
  );
}
