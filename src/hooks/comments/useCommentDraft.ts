import { useState } from 'react';
import { getErrorMessage } from '../../services/api/errors';
import type { CommentOutput } from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import {
  getCommentDraft,
  saveCommentDraft,
  useStoredCommentDraft,
} from '../../stores/commentDraftStore';
import { getTextLength } from '../../utils/textLength';
import { useCurrentUser } from '../account/useCurrentUser';
import { useIsOnline } from '../useIsOnline';
import type { CommentDraft } from './useCommentWrites';

/** A reply to a reply joins the root's thread, so its text names the fan whom it answers. */
function buildMention(parent: CommentOutput | null): string {
  return parent?.parentId && parent.author ? `@${parent.author.handle} ` : '';
}

/** The comment that the fan is typing. Sending clears it, and a failure restores it. */
export function useCommentDraft(
  targetId: string,
  sendComment: (draft: CommentDraft) => Promise<void>,
) {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { text, parent } = useStoredCommentDraft(targetId);
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasOwnText = text.replace(buildMention(parent).trim(), '').trim() !== '';
  const isValid = hasOwnText && getTextLength(text) <= LIMITS.commentLength;

  function changeText(newText: string) {
    saveCommentDraft(targetId, { text: newText, parent });
    setErrorMessage(null);
  }

  function changeParent(newParent: CommentOutput | null) {
    const newText = hasOwnText ? text : buildMention(newParent);
    saveCommentDraft(targetId, { text: newText, parent: newParent });
    setErrorMessage(null);
  }

  async function sendDraft() {
    if (!user) return;
    saveCommentDraft(targetId, { text: '', parent: null });
    setErrorMessage(null);
    setIsSending(true);
    try {
      await sendComment({ author: { ...user, deleted: false }, text: text.trim(), parent });
    } catch (error) {
      const laterText = getCommentDraft(targetId).text;
      saveCommentDraft(targetId, { text: `${text} ${laterText}`.trim(), parent });
      setErrorMessage(getErrorMessage(error));
    }
    setIsSending(false);
  }

  return {
    text,
    parent,
    errorMessage,
    canSend: isValid && isOnline && !isSending && user !== undefined,
    changeText,
    changeParent,
    sendDraft,
  };
}
