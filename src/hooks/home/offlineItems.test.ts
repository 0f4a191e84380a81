import { buildContentItem } from '../../../test/factories/content';
import { dropUnlistedItems, mergeOfflineItems, selectOfflineItems } from './offlineItems';

test('the most recently loaded 100 items are kept', () => {
  const storedItems = Array.from({ length: 100 }, () => buildContentItem());
  const loadedItem = buildContentItem();

  const items = mergeOfflineItems(storedItems, [loadedItem]);

  expect(items).toEqual([loadedItem, ...storedItems.slice(0, 99)]);
});

test('a loaded item replaces its stored copy', () => {
  const storedItem = buildContentItem();
  const loadedItem = { ...storedItem, likeCount: 5 };

  expect(mergeOfflineItems([storedItem], [loadedItem])).toEqual([loadedItem]);
});

test('a stored item that the feed skips is dropped', () => {
  const hiddenItem = buildContentItem({ publishedAt: '2027-01-08T12:00:00Z' });
  const feedItem = buildContentItem({ publishedAt: '2027-01-08T11:00:00Z' });

  expect(dropUnlistedItems([hiddenItem, feedItem], [feedItem])).toEqual([feedItem]);
});

test('a stored item below the loaded pages is kept', () => {
  const olderItem = buildContentItem({ publishedAt: '2027-01-08T10:00:00Z' });
  const feedItem = buildContentItem({ publishedAt: '2027-01-08T11:00:00Z' });

  expect(dropUnlistedItems([olderItem], [feedItem])).toEqual([olderItem]);
});

test('items of unfollowed artists are not selected', () => {
  const item = buildContentItem({ artistIds: ['bts'] });

  expect(selectOfflineItems([item], ['twice'], 'all')).toEqual([]);
});

test('Popular orders stored items by trendScore', () => {
  const items = [1, 3, 2].map(trendScore => buildContentItem({ trendScore }));

  const selectedItems = selectOfflineItems(items, ['twice'], 'popular');

  expect(selectedItems.map(item => item.trendScore)).toEqual([3, 2, 1]);
});
