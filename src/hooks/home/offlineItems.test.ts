import { buildContentItem } from '../../../test/factories/content';
import { mergeOfflineItems, selectOfflineItems } from './offlineItems';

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

test('items of unfollowed artists are not selected', () => {
  const item = buildContentItem({ artistIds: ['bts'] });

  expect(selectOfflineItems([item], ['twice'], 'all')).toEqual([]);
});

test('Popular orders stored items by trendScore', () => {
  const items = [1, 3, 2].map(trendScore => buildContentItem({ trendScore }));

  const selectedItems = selectOfflineItems(items, ['twice'], 'popular');

  expect(selectedItems.map(item => item.trendScore)).toEqual([3, 2, 1]);
});
