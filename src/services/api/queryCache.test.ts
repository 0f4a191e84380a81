import { matchEntity, updateCachedEntity } from './queryCache';
import { queryClient } from './queryClient';

const likedItem = { id: 'a', likeCount: 0 };
const otherItem = { id: 'b', likeCount: 0 };

function incrementLikeCount() {
  updateCachedEntity(matchEntity('a', 'likeCount'), item => ({ ...item, likeCount: 1 }));
}

beforeEach(() => {
  queryClient.setQueryData(['list'], { pages: [{ items: [likedItem, otherItem] }] });
  queryClient.setQueryData(['detail'], likedItem);
});

test('an update reaches lists and details', () => {
  incrementLikeCount();

  expect(queryClient.getQueryData(['list']).pages[0].items[0].likeCount).toBe(1);
  expect(queryClient.getQueryData(['detail']).likeCount).toBe(1);
});

test('other entities keep their identity', () => {
  incrementLikeCount();

  expect(queryClient.getQueryData(['list']).pages[0].items[1]).toBe(otherItem);
});
