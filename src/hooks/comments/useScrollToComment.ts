import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { PagedQuery } from '../usePagedQuery';
import type { Thread } from './buildThreads';

/** Returns the ref of a list that scrolls to the thread of commentId, once per comment. */
export function useScrollToComment(threads: PagedQuery<Thread>, commentId: string | undefined) {
  const listRef = useRef<FlashListRef<Thread>>(null);
  const index = threads.items.findIndex(({ root, pinnedReplies }) =>
    [root, ...pinnedReplies].some(comment => comment.id === commentId),
  );
  const isListed = threads.status === 'loaded' && index >= 0;
  const scrollToThread = useEffectEvent(() =>
    listRef.current?.scrollToIndex({ index, viewPosition: 0.9, animated: true }),
  );

  useEffect(() => {
    if (isListed) void scrollToThread();
  }, [isListed, commentId]);

  return listRef;
}
