import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, type TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useImageUpload } from '../../hooks/media/useImageUpload';
import { getExcerptText, getSenderName } from '../../hooks/messages/labels';
import { useAnnounceTyping } from '../../hooks/messages/useTyping';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MediaOutput, MessageExcerpt } from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import { useMessageDraft } from '../../stores/messageDraftStore';
import { enqueueMessage } from '../../stores/outboxStore';
import { radii, spacing } from '../../theme';
import { getTextLength } from '../../utils/textLength';
import { SendField } from '../forms/SendField';
import { IconButton } from '../ui/IconButton';
import { RemoteImage } from '../ui/RemoteImage';
import { ComposerAttachment } from './ComposerAttachment';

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
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useMessageDraft(senderId, conversationId);
  const [image, setImage] = useState<MediaOutput | null>(null);
  const { pickAndUploadImage, isUploading, progress } = useImageUpload('message');
  const announceTyping = useAnnounceTyping(conversationId);
  const isOnline = useIsOnline();
  const textLength = getTextLength(text);
  const canSend =
    (textLength > 0 || image !== null) && textLength <= LIMITS.messageLength && !isUploading;
  const replyToId = replyTo?.id;

  // The draft keeps the text, but not the image.
  useDiscardConfirmation(image !== null || isUploading, {
    title: 'Discard this photo?',
    message: 'You haven’t sent it yet.',
  });
  useEffect(() => {
    if (replyToId) inputRef.current?.focus();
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
          title={`Replying to ${replyTo.sender.id === senderId ? 'yourself' : getSenderName(replyTo.sender)}`}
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
          description="Add a caption if you like"
          leading={<RemoteImage url={image.thumbUrl} style={styles.thumbnail} />}
          removal={{ label: 'Remove photo', onPress: () => setImage(null) }}
        />
      )}
      <SendField
        ref={inputRef}
        aria-label="Message"
        placeholder="Message"
        value={text}
        onChangeText={changeText}
        maximumLength={LIMITS.messageLength}
        sendButton={{ label: 'Send', disabled: !canSend, onPress: sendMessage }}
        leading={
          allowsImages && (
            <IconButton
              icon={ImageIcon}
              label="Add a photo"
              disabled={!isOnline || isUploading}
              onPress={attachImage}
              style={styles.imageButton}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  thumbnail: { width: 40, height: 40, borderRadius: radii.sm },
  imageButton: { marginHorizontal: -6 },
});
