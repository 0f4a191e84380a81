import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ContentItemOutput } from '../../services/api/generated';
import { getFeedInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../../services/api/queryClient';
import type { FeedFilter } from '../../types/feed';
import { useFollowedArtistIds } from '../account/useFollowedArtistIds';
import { applyFeedControls } from '../feedControls/applyFeedControls';
import { useFeedControls } from '../feedControls/useFeedControls';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { dropUnlistedItems, mergeOfflineItems, selectOfflineItems } from './offlineItems';

export const OFFLINE_ITEMS_KEY = ['offlineFeedItems'];
const STALE_TIME_MS = 5 * 60_000;
/** A refetch moves the visible cards, so a scrolled feed is refetched less often. */
const SCROLLED_STALE_TIME_MS = 60 * 60_000;

/** The Home feed. It returns the stored items until its first page arrives. */
export function useHomeItems(
  filter: FeedFilter,
  isScrolled: () => boolean,
): PagedQuery<ContentItemOutput> {
  const artistIds = useFollowedArtistIds();
  const { data: controls } = useFeedControls();
  const feed = usePagedQuery({
    ...getFeedInfiniteOptions({
      query: { artists: artistIds, kind: filter === 'all' ? undefined : filter },
    }),
    staleTime: () => (isScrolled() ? SCROLLED_STALE_TIME_MS : STALE_TIME_MS),
  });
  // They are in the query cache, so that likes reach them and a sign-out clears them.
  const { data: storedItems = [] } = useQuery<ContentItemOutput[]>({
    queryKey: OFFLINE_ITEMS_KEY,
    queryFn: skipToken,
    ...PERSISTED_QUERY_OPTIONS,
  });

  useEffect(() => {
    if (feed.items.length === 0) return;
    queryClient.setQueryData<ContentItemOutput[]>(OFFLINE_ITEMS_KEY, (items = []) =>
      mergeOfflineItems(
        filter === 'all' ? dropUnlistedItems(items, feed.items) : items,
        feed.items,
      ),
    );
  }, [feed.items, filter]);

  if (feed.status === 'loaded') return feed;
  const items = selectOfflineItems(storedItems, artistIds ?? [], filter);
  return { ...feed, items: controls ? applyFeedControls(items, artistIds ?? [], controls) : items };
}
