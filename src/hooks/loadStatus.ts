import type { FetchStatus } from '@tanstack/react-query';

export type LoadStatus = 'loading' | 'offline' | 'failed' | 'loaded';

interface QueryState {
  data: unknown;
  isError: boolean;
  fetchStatus: FetchStatus;
}

export function getLoadStatus({ data, isError, fetchStatus }: QueryState): LoadStatus {
  if (data !== undefined) return 'loaded';
  if (fetchStatus === 'paused') return 'offline';
  return isError ? 'failed' : 'loading';
}
