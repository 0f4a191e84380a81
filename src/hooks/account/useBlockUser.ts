import { useMutation } from '@tanstack/react-query';
import { blockUser, unblockUser, type UserSummary } from '../../services/api/generated';
import { queryClient } from '../../services/api/queryClient';
import { showToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/confirmationStore';
import { eraseBlockedUserMessages } from '../messages/eraseCachedMessages';

type BlockTarget = Pick<UserSummary, 'id' | 'handle'>;

/** A block changes lists and counts all over the app, and no stored copy may outlive it. */
function reloadAfterBlockChange(userId: string) {
  queryClient.removeQueries({
    predicate: query =>
      query.getObserversCount() === 0 && JSON.stringify(query.state.data ?? null).includes(userId),
  });
  void queryClient.invalidateQueries();
}

/** Returns a function that asks for confirmation, and resolves to whether it blocked user. */
export function useBlockUser(): (user: BlockTarget) => Promise<boolean> {
  const { mutateAsync } = useMutation({
    mutationFn: (user: BlockTarget) => blockUser({ body: { userId: user.id } }),
    onSuccess(_response, user) {
      eraseBlockedUserMessages(user.id);
      reloadAfterBlockChange(user.id);
      showToast(`Blocked @${user.handle}`);
    },
  });

  return async user => {
    const isConfirmed = await requestConfirmation({
      title: `Block @${user.handle}?`,
      message:
        'You won’t see their posts, comments or messages, and neither of you can follow or message the other. They won’t be notified.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return mutateAsync(user).then(
      () => true,
      () => false,
    );
  };
}

export function useUnblockUser() {
  return useMutation({
    mutationFn: (user: BlockTarget) => unblockUser({ query: { userId: user.id } }),
    onSuccess(_response, user) {
      reloadAfterBlockChange(user.id);
      showToast(`Unblocked @${user.handle}`);
    },
  });
}
