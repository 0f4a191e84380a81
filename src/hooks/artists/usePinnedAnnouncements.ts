import { listPinnedAnnouncementsInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '../usePagedQuery';

/** Omit artistId for all artists. */
export function usePinnedAnnouncements(artistId?: string) {
  return usePagedQuery(listPinnedAnnouncementsInfiniteOptions({ query: { artistId } }));
}
