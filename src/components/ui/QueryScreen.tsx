import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isMissingResource } from '../../services/api/errors';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { RowsSkeleton } from './Skeleton';

interface QueryScreenProps<Data> {
  /** The title of the loading, offline, failed and not-found states. */
  title: string;
  query: UseQueryResult<Data, unknown>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** QueryView for a screen that draws its own header once its data has loaded. */
export function QueryScreen<Data>({
  title,
  query,
  skeleton = <RowsSkeleton rowCount={4} />,
  children,
}: QueryScreenProps<Data>) {
  if (query.data !== undefined && !isMissingResource(query.error)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </Screen>
  );
}
