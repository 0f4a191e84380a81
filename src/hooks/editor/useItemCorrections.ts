import { useMutation } from '@tanstack/react-query';
import {
  hideContentItem,
  restoreContentItem,
  retagContentItem,
  splitStory,
} from '../../services/api/generated';
import { queryClient } from '../../services/api/queryClient';
import { showToast } from '../../services/toasts';

function finishCorrection(message: string) {
  showToast(message);
  // Feeds, rankings, search results, saved lists and chats can all show an item.
  void queryClient.invalidateQueries();
}

export function useHideItem() {
  return useMutation({
    mutationFn: (id: string) => hideContentItem({ path: { id } }),
    onSuccess: () => finishCorrection('Item hidden'),
  });
}

export function useRestoreItem() {
  return useMutation({
    mutationFn: (id: string) => restoreContentItem({ path: { id } }),
    onSuccess: () => finishCorrection('Item restored'),
  });
}

export function useSplitStory() {
  return useMutation({
    mutationFn: (id: string) => splitStory({ path: { id } }),
    onSuccess: () => finishCorrection('Split from its story'),
  });
}

export function useRetagItem(id: string) {
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (artistIds: string[]) => retagContentItem({ path: { id }, body: { artistIds } }),
    onSuccess: () => finishCorrection('Artists updated'),
  });
}
