import { useQuery } from '@tanstack/react-query';
import type { ContentItemOutput } from '../../services/api/generated';
import { getContentItemOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { findCachedEntity, matchEntity } from '../../services/api/queryCache';

/** One item. A list's copy shows at once, also offline, while the request runs. */
export function useContentItem(itemId: string) {
  return useQuery({
    ...getContentItemOptions({ path: { id: itemId } }),
    initialData: () => findCachedEntity(matchEntity<ContentItemOutput>(itemId, 'trendScore')),
    initialDataUpdatedAt: 0,
  });
}
