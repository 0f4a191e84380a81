import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../toasts';
import { getErrorMessage } from './errors';

/** Spread into a query's options to keep its data across restarts. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    // axios-retry repeats failed reads.
    queries: { retry: false, staleTime: 30_000 },
    // An offline write fails at once instead of running later, unexpectedly.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (!mutation.meta?.hasInlineError) showErrorToast(getErrorMessage(error));
    },
  }),
});
