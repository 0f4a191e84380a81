import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { TargetInput } from '../../services/api/generated';
import {
  getCommentContextOptions,
  listCommentRepliesInfiniteOptions,
  listCommentsInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import {
  buildThreads,
  deduplicateComments,
  type DisplayedComment,
  isPlaceholder,
  type Thread,
} from './buildThreads';

/** A target's threads. Those of sentComments and of the linked comment come first. */
export function useCommentThreads(
  reference: TargetInput,
  sentComments: DisplayedComment[],
  linkedCommentId = '',
): PagedQuery<Thread> {
  const roots = usePagedQuery({
    ...listCommentsInfiniteOptions({ query: reference }),
    refetchOnMount: 'always',
  });
  const linkedQuery = useQuery({
    ...getCommentContextOptions({ path: { id: linkedCommentId } }),
    enabled: linkedCommentId !== '',
    gcTime: 0,
  });
  // A query keeps its data after a failed refetch, such as the one that follows a block.
  const linkedContext = linkedQuery.isError ? undefined : linkedQuery.data;
  const threads = useMemo(() => {
    const linkedComments = linkedContext ? [linkedContext.root, linkedContext.comment] : [];
    return buildThreads([...sentComments, ...linkedComments, ...roots.items]);
  }, [sentComments, linkedContext, roots.items]);

  function refresh() {
    roots.refresh();
    const targetOperation = reference.targetType === 'post' ? 'getPost' : 'getContentItem';
    void invalidateOperations('listCommentReplies', targetOperation);
  }

  return { ...roots, items: threads, refresh };
}

/** The replies that a thread shows: the pinned ones, and the loaded pages once it is expanded. */
export function useThreadReplies({ root, pinnedReplies }: Thread, isExpanded: boolean) {
  const query = usePagedQuery({
    ...listCommentRepliesInfiniteOptions({ path: { id: root.id } }),
    enabled: isExpanded,
    staleTime: 0,
  });
  const loadedReplies = isExpanded ? query.items : [];
  const replies = deduplicateComments([...loadedReplies, ...pinnedReplies]).filter(
    reply => !isPlaceholder(reply),
  );
  const hasFirstPage = query.status === 'loaded';
  const status = hasFirstPage ? query.nextPageStatus : query.status;

  return {
    replies,
    hiddenReplyCount: isExpanded && status === 'loaded' ? 0 : root.replyCount - replies.length,
    isLoading: isExpanded && query.status === 'loading',
    hasFailed: isExpanded && status === 'failed',
    loadMoreReplies: hasFirstPage ? query.loadNextPage : query.refresh,
  };
}
