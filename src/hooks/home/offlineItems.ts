import type { ContentItemOutput } from '../../services/api/generated';
import type { FeedFilter } from '../../types/feed';

const OFFLINE_ITEM_COUNT = 100;

/** Puts loadedItems before the stored ones, and keeps the first OFFLINE_ITEM_COUNT. */
export function mergeOfflineItems(
  storedItems: ContentItemOutput[],
  loadedItems: ContentItemOutput[],
): ContentItemOutput[] {
  const loadedIds = new Set(loadedItems.map(item => item.id));
  const olderItems = storedItems.filter(item => !loadedIds.has(item.id));
  return [...loadedItems, ...olderItems].slice(0, OFFLINE_ITEM_COUNT);
}

/** Drops the stored items that feedItems, an unfiltered feed, skips: an editor has hidden them. */
export function dropUnlistedItems(
  storedItems: ContentItemOutput[],
  feedItems: ContentItemOutput[],
): ContentItemOutput[] {
  const listedIds = new Set(feedItems.map(item => item.id));
  const oldestTime = Math.min(...feedItems.map(item => Date.parse(item.publishedAt)));
  return storedItems.filter(
    item => listedIds.has(item.id) || Date.parse(item.publishedAt) <= oldestTime,
  );
}

/** Applies the server's feed rules to the stored items. */
export function selectOfflineItems(
  storedItems: ContentItemOutput[],
  artistIds: string[],
  filter: FeedFilter,
): ContentItemOutput[] {
  const getSortKey = (item: ContentItemOutput) =>
    filter === 'popular' ? item.trendScore : Date.parse(item.publishedAt);
  return storedItems
    .filter(item => item.artistIds.some(artistId => artistIds.includes(artistId)))
    .filter(item => filter === 'all' || filter === 'popular' || item.mediaKind === filter)
    .sort((first, second) => getSortKey(second) - getSortKey(first));
}
