import { useMutation, useQuery } from '@tanstack/react-query';
import { deletePost, type PostOutput } from '../../services/api/generated';
import { getPostOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import {
  findCachedEntity,
  invalidateOperations,
  matchEntity,
  updateCachedEntity,
} from '../../services/api/queryCache';
import { showToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/confirmationStore';

function matchPost(postId: string) {
  return matchEntity<PostOutput>(postId, 'media');
}

/** One post. A list's copy shows at once while the request runs. */
export function usePost(postId: string) {
  return useQuery({
    ...getPostOptions({ path: { id: postId } }),
    initialData: () => findCachedEntity(matchPost(postId)),
    initialDataUpdatedAt: 0,
  });
}

/** Returns a function that asks for confirmation, then deletes the post. */
export function useDeletePost(): (postId: string) => Promise<void> {
  const { mutate } = useMutation({
    mutationFn: (id: string) => deletePost({ path: { id } }),
    onSuccess(_response, postId) {
      updateCachedEntity<PostOutput>(matchPost(postId), post => ({ ...post, status: 'removed' }));
      void invalidateOperations('listPosts', 'getProfile');
      showToast('Post deleted');
    },
  });

  return async postId => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this post?',
      message: 'Its likes and comments go with it. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate(postId);
  };
}
