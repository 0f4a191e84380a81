import { useMutation } from '@tanstack/react-query';
import {
  hideContentItem,
  restoreContentItem,
  retagContentItem,
  splitStory,
} from '../../services/api/generated';
import { invalidateAllAndNotify } from './mutationSuccess';

export function useHideItem() {
  return useMutation({
    mutationFn: (id: string) => hideContentItem({ path: { id } }),
    onSuccess: () => invalidateAllAndNotify('Item hidden'),
  });
}

export function useRestoreItem() {
  return useMutation({
    mutationFn: (id: string) => restoreContentItem({ path: { id } }),
    onSuccess: () => invalidateAllAndNotify('Item restored'),
  });
}

export function useSplitStory() {
  return useMutation({
    mutationFn: (id: string) => splitStory({ path: { id } }),
    onSuccess: () => invalidateAllAndNotify('Split from its story'),
  });
}

export function useRetagItem(id: string) {
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (artistIds: string[]) => retagContentItem({ path: { id }, body: { artistIds } }),
    onSuccess: () => invalidateAllAndNotify('Artists updated'),
  });
}
