import { useState } from 'react';
import { getErrorMessage } from '../../services/api/errors';
import type { CommentOutput } from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import { getTextLength } from '../../utils/textLength';
import { useCurrentUser } from '../account/useCurrentUser';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useIsOnline } from '../useIsOnline';
import type { CommentDraft } from './useCommentWrites';

/** A reply to a reply joins the root's thread, so its text names the fan whom it answers. */
function buildMention(parent: CommentOutput | null): string {
  return parent?.parentId && parent.author ? `@${parent.author.handle} ` : '';
}

/** The comment that the fan is typing. Sending clears it, and a failure restores it. */
export function useCommentDraft(sendComment: (draft: CommentDraft) => Promise<void>) {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [parent, setParent] = useState<CommentOutput | null>(null);
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasOwnText = text.replace(buildMention(parent).trim(), '').trim() !== '';
  const isValid = hasOwnText && getTextLength(text) <= LIMITS.commentLength;

  useDiscardConfirmation(hasOwnText);

  function changeText(newText: string) {
    setText(newText);
    setErrorMessage(null);
  }

  function changeParent(newParent: CommentOutput | null) {
    setParent(newParent);
    if (!hasOwnText) changeText(buildMention(newParent));
  }

  async function sendDraft() {
    if (!user) return;
    changeText('');
    setParent(null);
    setIsSending(true);
    try {
      await sendComment({ author: { ...user, deleted: false }, text: text.trim(), parent });
    } catch (error) {
      setText(laterText => `${text} ${laterText}`.trim());
      setParent(parent);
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
