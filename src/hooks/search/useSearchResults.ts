import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { searchAllOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { useIsOnline } from '../useIsOnline';

/** The previous query's results stay visible while the next ones load. */
export function useSearchResults(query: string) {
  const isOnline = useIsOnline();
  return useQuery({
    ...searchAllOptions({ query: { query } }),
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}
