import ImageIcon from 'lucide-react-native/icons/image';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, type TextInput as NativeTextInput, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useImageUpload } from '../../hooks/media/useImageUpload';
import { getExcerptText, getSenderName } from '../../hooks/messages/labels';
import { useAnnounceTyping } from '../../hooks/messages/useTyping';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { MediaOutput, MessageExcerpt } from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import { useMessageDraft } from '../../stores/messageDraftStore';
import { enqueueMessage } from '../../stores/outboxStore';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { getTextLength } from '../../utils/textLength';
import { LengthCounter } from '../forms/LengthCounter';
import { IconButton } from '../ui/IconButton';
import { RemoteImage } from '../ui/RemoteImage';
import { TextInput } from '../ui/TextInput';
import { ComposerAttachment } from './ComposerAttachment';

const COUNTER_THRESHOLD = LIMITS.messageLength * 0.9;

interface ChatComposerProps {
  conversationId: string;
  senderId: string;
  allowsImages: boolean;
  announcesTyping: boolean;
  replyTo: MessageExcerpt | null;
  onClearReply: () => void;
}

/** Holds the typed text itself, so a keystroke renders nothing outside it. */
export function ChatComposer({
  conversationId,
  senderId,
  allowsImages,
  announcesTyping,
  replyTo,
  onClearReply,
}: ChatComposerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const input = useRef<NativeTextInput>(null);
  const [text, setText] = useMessageDraft(senderId, conversationId);
  const [image, setImage] = useState<MediaOutput | null>(null);
  const { pickAndUploadImage, isUploading, progress } = useImageUpload('message');
  const announceTyping = useAnnounceTyping(conversationId);
  const guardWrite = useWriteGuard();
  const length = getTextLength(text);
  const canSend = (length > 0 || image !== null) && length <= LIMITS.messageLength && !isUploading;
  const replyToId = replyTo?.id;

  useEffect(() => {
    if (replyToId) input.current?.focus();
  }, [replyToId]);

  function changeText(newText: string) {
    setText(newText);
    if (announcesTyping && newText) announceTyping();
  }

  async function attachImage() {
    const uploadedImage = await pickAndUploadImage();
    if (uploadedImage) setImage(uploadedImage);
  }

  function sendMessage() {
    enqueueMessage({ conversationId, senderId, text: text.trim() || null, image, replyTo });
    setText('');
    setImage(null);
    onClearReply();
  }

  return (
    <View style={styles.composer}>
      {replyTo && (
        <ComposerAttachment
          title={`Replying to ${getSenderName(replyTo.sender)}`}
          description={getExcerptText(replyTo)}
          removal={{ label: 'Cancel reply', onPress: onClearReply }}
        />
      )}
      {isUploading && (
        <ComposerAttachment
          title="Uploading photo"
          description={`${Math.round(progress * 100)}%`}
          leading={
            <ActivityIndicator aria-hidden color={colors.textMuted} style={styles.thumbnail} />
          }
        />
      )}
      {image && !isUploading && (
        <ComposerAttachment
          title="Photo"
          description="Add a caption, or send it as it is"
          leading={<RemoteImage url={image.thumbUrl} style={styles.thumbnail} />}
          removal={{ label: 'Remove photo', onPress: () => setImage(null) }}
        />
      )}
      {length > COUNTER_THRESHOLD && (
        <View style={styles.counter}>
          <LengthCounter text={text} maximumLength={LIMITS.messageLength} />
        </View>
      )}
      <View style={styles.inputRow}>
        {allowsImages && !isUploading && (
          <IconButton
            icon={ImageIcon}
            label="Add a photo"
            {...guardWrite(attachImage)}
            style={styles.imageButton}
          />
        )}
        <TextInput
          ref={input}
          aria-label="Message"
          placeholder="Message"
          multiline
          numberOfLines={text ? undefined : 1}
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
        <IconButton
          icon={Send}
          label="Send"
          variant="primary"
          iconSize={19}
          disabled={!canSend}
          onPress={sendMessage}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  thumbnail: { width: 40, height: 40, borderRadius: radii.sm },
  counter: { alignItems: 'flex-end' },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  imageButton: { marginHorizontal: -6 },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 120,
    paddingVertical: 11,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
