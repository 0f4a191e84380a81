import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  type CommentOutput,
  createComment,
  deleteComment,
  type TargetInput,
  type UserSummary,
} from '../../services/api/generated';
import { findCachedEntity, matchEntity, updateCachedEntity } from '../../services/api/queryCache';
import { type EngagementTarget, updateCachedTarget } from '../../services/api/targetCache';
import type { DisplayedComment } from './buildThreads';

export interface CommentDraft {
  author: UserSummary;
  text: string;
  parent: CommentOutput | null;
}

interface CommentAttempt extends CommentDraft {
  clientCommentId: string;
}

function buildPendingComment(reference: TargetInput, attempt: CommentAttempt): DisplayedComment {
  const { clientCommentId, author, text, parent } = attempt;
  return {
    ...reference,
    id: clientCommentId,
    parentId: parent && (parent.parentId ?? parent.id),
    authorId: author.id,
    author,
    text,
    status: 'live',
    replyCount: 0,
    createdAt: new Date().toISOString(),
    isPending: true,
  };
}

/**
 * Sends and deletes a target's comments optimistically. sentComments holds those sent since mount,
 * newest first, because a new reply may belong on a page that is not loaded.
 */
export function useCommentWrites(reference: TargetInput) {
  const [sentComments, setSentComments] = useState<DisplayedComment[]>([]);

  function updateComment(id: string, update: (comment: CommentOutput) => CommentOutput) {
    updateCachedEntity(matchEntity<CommentOutput>(id, 'replyCount'), update);
    setSentComments(sent => sent.map(comment => (comment.id === id ? update(comment) : comment)));
  }

  function changeCounts({ targetId, parentId }: CommentOutput, delta: number) {
    const target = findCachedEntity(matchEntity<EngagementTarget>(targetId, 'commentCount'));
    if (target) {
      updateCachedTarget(targetId, { commentCount: Math.max(target.commentCount + delta, 0) });
    }
    if (parentId) {
      updateComment(parentId, root => ({ ...root, replyCount: root.replyCount + delta }));
    }
  }

  const createMutation = useMutation({
    mutationFn: ({ clientCommentId, text, parent }: CommentAttempt) =>
      createComment({ body: { ...reference, clientCommentId, text, parentId: parent?.id } }),
    onMutate(attempt) {
      const pendingComment = buildPendingComment(reference, attempt);
      setSentComments(sent => [pendingComment, ...sent]);
      changeCounts(pendingComment, 1);
    },
    onSuccess: (response, attempt) => updateComment(attempt.clientCommentId, () => response.data),
    onError(_error, attempt) {
      setSentComments(sent => sent.filter(comment => comment.id !== attempt.clientCommentId));
      changeCounts(buildPendingComment(reference, attempt), -1);
    },
    meta: { hasInlineError: true },
  });

  const deleteMutation = useMutation({
    mutationFn: (comment: CommentOutput) => deleteComment({ path: { id: comment.id } }),
    onMutate(comment) {
      updateComment(comment.id, stored => ({ ...stored, author: null, status: 'removed' }));
      changeCounts(comment, -1);
    },
    onError(_error, comment) {
      updateComment(comment.id, () => comment);
      changeCounts(comment, 1);
    },
  });

  async function sendComment(draft: CommentDraft): Promise<void> {
    // The server may have stored the failed attempt, so repeating it keeps its clientCommentId.
    const failedAttempt = createMutation.isError ? createMutation.variables : undefined;
    const isRetry =
      failedAttempt?.text === draft.text && failedAttempt.parent?.id === draft.parent?.id;
    await createMutation.mutateAsync(
      isRetry ? failedAttempt : { ...draft, clientCommentId: randomUUID() },
    );
  }

  return { sentComments, sendComment, deleteComment: deleteMutation.mutate };
}
