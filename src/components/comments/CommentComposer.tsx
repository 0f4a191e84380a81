import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { type Ref, useImperativeHandle, useRef } from 'react';
import { type TextInput as NativeTextInput, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useCommentDraft } from '../../hooks/comments/useCommentDraft';
import type { CommentDraft } from '../../hooks/comments/useCommentWrites';
import type { CommentOutput } from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { getTextLength } from '../../utils/textLength';
import { FormError } from '../forms/FormError';
import { LengthCounter } from '../forms/LengthCounter';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

const COUNTER_THRESHOLD = LIMITS.commentLength * 0.9;

export interface CommentComposerHandle {
  /** Focuses the input, for a reply to parent or for a root comment. */
  startComment: (parent: CommentOutput | null) => void;
}

interface CommentComposerProps {
  ref: Ref<CommentComposerHandle>;
  onSend: (draft: CommentDraft) => Promise<void>;
}

export function CommentComposer({ ref, onSend }: CommentComposerProps) {
  const styles = useStyles();
  const input = useRef<NativeTextInput>(null);
  const draft = useCommentDraft(onSend);

  useImperativeHandle(ref, () => ({
    startComment(parent) {
      draft.changeParent(parent);
      input.current?.focus();
    },
  }));

  return (
    <View style={styles.composer}>
      {draft.errorMessage && <FormError message={draft.errorMessage} />}
      {draft.parent && (
        <View style={styles.replyStrip}>
          <View style={styles.quotation}>
            <Text variant="labelStrong" color="link" numberOfLines={1}>
              {`Replying to @${draft.parent.author?.handle}`}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {draft.parent.text}
            </Text>
          </View>
          <IconButton
            icon={X}
            label="Cancel reply"
            iconSize={18}
            color="textMuted"
            onPress={() => draft.changeParent(null)}
          />
        </View>
      )}
      {getTextLength(draft.text) > COUNTER_THRESHOLD && (
        <LengthCounter text={draft.text} maximumLength={LIMITS.commentLength} />
      )}
      <View style={styles.inputRow}>
        <TextInput
          ref={input}
          aria-label="Comment"
          placeholder={draft.parent ? 'Add a reply' : 'Add a comment'}
          multiline
          value={draft.text}
          onChangeText={draft.changeText}
          style={styles.input}
        />
        <IconButton
          icon={Send}
          label="Send comment"
          variant="primary"
          iconSize={19}
          disabled={!draft.canSend}
          onPress={draft.sendDraft}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { gap: spacing.sm },
  replyStrip: { flexDirection: 'row', alignItems: 'center' },
  quotation: { flex: 1, paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.link },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
