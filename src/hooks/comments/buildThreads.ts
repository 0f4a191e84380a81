import type { CommentOutput } from '../../services/api/generated';

/** A comment on screen. A pending one has its clientCommentId as its id. */
export interface DisplayedComment extends CommentOutput {
  isPending?: boolean;
}

export interface Thread {
  id: string;
  root: DisplayedComment;
  /** The replies that show while the thread is collapsed. */
  pinnedReplies: DisplayedComment[];
}

/** Keeps one comment per id: its last copy, at the index of its first. */
export function deduplicateComments(comments: DisplayedComment[]): DisplayedComment[] {
  return [...new Map(comments.map(comment => [comment.id, comment])).values()];
}

export function isPlaceholder(comment: CommentOutput): boolean {
  return comment.author === null;
}

/** Groups comments into threads, in the order of their roots. A placeholder needs a reply. */
export function buildThreads(comments: DisplayedComment[]): Thread[] {
  const uniqueComments = deduplicateComments(comments);
  const replies = uniqueComments.filter(comment => comment.parentId && !isPlaceholder(comment));

  return uniqueComments
    .filter(comment => !comment.parentId && (!isPlaceholder(comment) || comment.replyCount > 0))
    .map(root => ({
      id: root.id,
      root,
      // comments is newest first, and replies read oldest first.
      pinnedReplies: replies.filter(reply => reply.parentId === root.id).reverse(),
    }));
}
