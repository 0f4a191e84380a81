import { useQuery } from '@tanstack/react-query';
import { listSongsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '../../services/api/queryClient';

export function useSongChart() {
  return useQuery({
    ...listSongsOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    select: page => page.items,
  });
}
