import { listBookmarksInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '../usePagedQuery';

export function useBookmarks(artistId: string | undefined) {
  return usePagedQuery(listBookmarksInfiniteOptions({ query: { artistId } }));
}
