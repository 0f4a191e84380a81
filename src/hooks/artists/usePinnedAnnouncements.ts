import { listPinnedAnnouncementsInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../../services/api/queryClient';
import { usePagedQuery } from '../usePagedQuery';

/** Omit artistId for all artists. Only that list is stored for offline use. */
export function usePinnedAnnouncements(artistId?: string) {
  return usePagedQuery({
    ...listPinnedAnnouncementsInfiniteOptions({ query: { artistId } }),
    ...(artistId === undefined && PERSISTED_QUERY_OPTIONS),
  });
}

/** Loads the announcements of all artists before the Artists tab first opens. */
export function prefetchPinnedAnnouncements(): void {
  void queryClient.prefetchInfiniteQuery({
    ...listPinnedAnnouncementsInfiniteOptions({ query: {} }),
    ...PERSISTED_QUERY_OPTIONS,
    initialPageParam: '',
  });
}
