import { buildContentItem } from '../../../test/factories/content';
import { queryClient } from './queryClient';
import { updateCachedTarget } from './targetCache';

const item = buildContentItem();

test('updates the target in every query', () => {
  queryClient.setQueryData(['list'], [item]);
  queryClient.setQueryData(['detail'], item);

  updateCachedTarget(item.id, { likeCount: 1 });

  expect(queryClient.getQueryData(['list'])[0].likeCount).toBe(1);
  expect(queryClient.getQueryData(['detail']).likeCount).toBe(1);
});

test('keeps the identity of other items, so that their cards do not render again', () => {
  const otherItem = buildContentItem();
  queryClient.setQueryData(['list'], [item, otherItem]);

  updateCachedTarget(item.id, { likeCount: 1 });

  expect(queryClient.getQueryData(['list'])[1]).toBe(otherItem);
});

test('a fetch that started before the update does not revert it', async () => {
  const fetching = queryClient.fetchQuery({ queryKey: ['detail'], queryFn: async () => item });

  updateCachedTarget(item.id, { likeCount: 1 });
  await fetching;

  expect(queryClient.getQueryData(['detail']).likeCount).toBe(1);
});
