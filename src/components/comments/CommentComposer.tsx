import { type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useCommentDraft } from '../../hooks/comments/useCommentDraft';
import type { CommentDraft } from '../../hooks/comments/useCommentWrites';
import type { CommentOutput } from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import { spacing } from '../../theme';
import { FormError } from '../forms/FormError';
import { SendField } from '../forms/SendField';
import { ComposerAttachment } from '../messages/ComposerAttachment';

export interface CommentComposerHandle {
  /** Focuses the input, for a reply to parent or for a root comment. */
  startComment: (parent: CommentOutput | null) => void;
}

interface CommentComposerProps {
  ref: Ref<CommentComposerHandle>;
  targetId: string;
  onSend: (draft: CommentDraft) => Promise<void>;
}

/** Subscribes to the draft itself, so a keystroke renders no comment row. */
export function CommentComposer({ ref, targetId, onSend }: CommentComposerProps) {
  const inputRef = useRef<TextInput>(null);
  const draft = useCommentDraft(targetId, onSend);

  useImperativeHandle(ref, () => ({
    startComment(parent) {
      draft.changeParent(parent);
      inputRef.current?.focus();
    },
  }));

  return (
    <View style={styles.composer}>
      {draft.errorMessage && <FormError message={draft.errorMessage} />}
      {draft.parent && (
        <ComposerAttachment
          title={`Replying to @${draft.parent.author?.handle}`}
          description={draft.parent.text}
          removal={{ label: 'Cancel reply', onPress: () => draft.changeParent(null) }}
        />
      )}
      <SendField
        ref={inputRef}
        aria-label="Comment"
        placeholder={draft.parent ? 'Add a reply' : 'Add a comment'}
        value={draft.text}
        maximumLength={LIMITS.commentLength}
        onChangeText={draft.changeText}
        sendButton={{ label: 'Send comment', disabled: !draft.canSend, onPress: draft.sendDraft }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
});
