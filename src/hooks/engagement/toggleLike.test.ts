import { apiMock } from '../../../test/apiMock';
import { buildContentItem } from '../../../test/factories/content';
import { signInAsFan } from '../../../test/session';
import { queryClient } from '../../services/api/queryClient';
import { endSession } from '../../stores/sessionStore';
import { toggleLike } from './toggleLike';

const item = buildContentItem({ likeCount: 4 });

function getCachedState() {
  const { isLiked, likeCount } = queryClient.getQueryData(['item']);
  return { isLiked, likeCount };
}

function pressLike() {
  return toggleLike({ targetType: 'content', targetId: item.id }, getCachedState());
}

function getRequestMethods() {
  return apiMock.history.map(request => request.method);
}

beforeEach(() => {
  signInAsFan();
  queryClient.setQueryData(['item'], item);
  apiMock.onPost('/likes').reply(200, { isLiked: true, likeCount: 9 });
  apiMock.onDelete('/likes').reply(200, { isLiked: false, likeCount: 8 });
});

test('shows a like before the server answers', async () => {
  const pendingToggle = pressLike();

  expect(getCachedState()).toEqual({ isLiked: true, likeCount: 5 });
  await pendingToggle;
});

test('takes the count of the response', async () => {
  await pressLike();

  expect(getCachedState()).toEqual({ isLiked: true, likeCount: 9 });
});

test('sends an unlike after the running like', async () => {
  await Promise.all([pressLike(), pressLike()]);

  expect(getRequestMethods()).toEqual(['post', 'delete']);
  expect(getCachedState()).toEqual({ isLiked: false, likeCount: 8 });
});

test('sends one request for three rapid presses', async () => {
  await Promise.all([pressLike(), pressLike(), pressLike()]);

  expect(getRequestMethods()).toEqual(['post']);
});

test('rolls back a failed like', async () => {
  apiMock.onPost('/likes').networkError();

  await pressLike();

  expect(getCachedState()).toEqual({ isLiked: false, likeCount: 4 });
});

test('rolls back a failed unlike to the confirmed like', async () => {
  apiMock.onDelete('/likes').networkError();

  await Promise.all([pressLike(), pressLike()]);

  expect(getCachedState()).toEqual({ isLiked: true, likeCount: 9 });
});

test('ignores a response that arrives after sign-out', async () => {
  const pendingToggle = pressLike();
  endSession();
  queryClient.setQueryData(['item'], item);

  await pendingToggle;

  expect(getCachedState().isLiked).toBe(false);
});
