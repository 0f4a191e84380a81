import { useMutation } from '@tanstack/react-query';
import { createBookmark, deleteBookmark, type TargetType } from '../../services/api/generated';
import { matchOperation } from '../../services/api/queryCache';
import { queryClient } from '../../services/api/queryClient';
import { updateCachedTarget } from '../../services/api/targetCache';

export interface SavableTarget {
  id: string;
  isSaved: boolean;
}

export function useBookmarkToggle(): (targetType: TargetType, target: SavableTarget) => void {
  const { mutate } = useMutation({
    // Requests run in the order of the taps.
    scope: { id: 'bookmarks' },
    async mutationFn({ targetType, target }: { targetType: TargetType; target: SavableTarget }) {
      const reference = { targetType, targetId: target.id };
      if (target.isSaved) await deleteBookmark({ query: reference });
      else await createBookmark({ body: reference });
    },
    onMutate: ({ target }) => updateCachedTarget(target.id, { isSaved: !target.isSaved }),
    onError: (_error, { target }) => updateCachedTarget(target.id, { isSaved: target.isSaved }),
    // An open Saved list keeps the row, so that a mistaken tap can be undone.
    onSuccess: () =>
      queryClient.invalidateQueries({ ...matchOperation('listBookmarks'), refetchType: 'none' }),
  });

  return (targetType, target) => mutate({ targetType, target });
}
