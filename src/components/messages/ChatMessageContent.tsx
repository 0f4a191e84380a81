import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { getExcerptText, getSenderName } from '../../hooks/messages/labels';
import { renewMessageImage } from '../../hooks/messages/renewMessageImage';
import type { MediaOutput } from '../../services/api/generated';
import { type ChatMessage, isAcknowledged } from '../../stores/outboxStore';
import { brandColors, fonts, radii, spacing } from '../../theme';
import { HashtagText } from '../content/HashtagText';
import { TargetThumbnail } from '../engagement/TargetThumbnail';
import { Text } from '../ui/Text';

function ChatImage({ message, image }: { message: ChatMessage; image: MediaOutput }) {
  const styles = useStyles();
  const [renewedImage, setRenewedImage] = useState<MediaOutput | null>(null);
  const { key, isAnimated, url, thumbUrl } = renewedImage ?? image;
  const aspectRatio = Math.min(Math.max(image.width / image.height, 0.75), 2);

  return (
    <Image
      // Signed URLs differ in each response and expire, so the cache must not depend on them.
      source={{ uri: isAnimated ? url : thumbUrl, cacheKey: key }}
      accessibilityLabel="Photo"
      transition={150}
      onError={renewedImage ? undefined : () => renewMessageImage(message).then(setRenewedImage)}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

/** Describes an attachment that has no picture to show. */
function getAttachmentPlaceholder(message: ChatMessage): string | null {
  if (!isAcknowledged(message)) return message.sharedTarget && 'Shared a link';
  if (message.imageKey) return message.image ? null : 'Photo not available';
  return message.text || message.sharedTarget ? null : 'Shared link not available';
}

interface ChatMessageContentProps {
  message: ChatMessage;
  isOwn: boolean;
}

/** The quote, attachment and text inside a bubble. */
export function ChatMessageContent({ message, isOwn }: ChatMessageContentProps) {
  const styles = useStyles();
  const attachmentWidth = Math.min(useWindowDimensions().width * 0.62, 320);
  const { replyTo, image, text } = message;
  const sharedTarget = isAcknowledged(message) ? message.sharedTarget : null;
  const placeholder = getAttachmentPlaceholder(message);
  const color = isOwn ? 'onPrimary' : 'text';
  const tint = <View style={[StyleSheet.absoluteFill, isOwn ? styles.ownTint : styles.tint]} />;

  return (
    <View style={[styles.content, (image || sharedTarget) && { width: attachmentWidth }]}>
      {replyTo && (
        <View style={[styles.quote, isOwn && styles.ownQuote]}>
          {tint}
          <Text variant="caption" color={color} numberOfLines={2}>
            <Text variant="label" color={color}>
              {getSenderName(replyTo.sender)}
            </Text>
            {` · ${getExcerptText(replyTo)}`}
          </Text>
        </View>
      )}
      {image && <ChatImage key={image.key} message={message} image={image} />}
      {sharedTarget && (
        <View style={styles.sharedTarget}>
          {tint}
          <TargetThumbnail target={sharedTarget} size={56} />
          <View style={styles.sharedText}>
            <Text variant="small" color={color} numberOfLines={1}>
              {sharedTarget.byline}
            </Text>
            <Text variant="subheading" color={color} numberOfLines={3} style={styles.sharedTitle}>
              {sharedTarget.title || 'View post'}
            </Text>
          </View>
        </View>
      )}
      {placeholder && (
        <Text variant="caption" color={isOwn ? color : 'textMuted'} style={styles.placeholder}>
          {placeholder}
        </Text>
      )}
      {text && <HashtagText color={color} text={text} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  content: { gap: spacing.xs },
  image: { width: '100%', borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
  tint: { backgroundColor: colors.surfaceMuted },
  ownTint: { backgroundColor: colors.onPrimary, opacity: 0.13 },
  quote: {
    overflow: 'hidden',
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: radii.sm,
    borderLeftWidth: 3,
    borderLeftColor: brandColors.star,
  },
  // The dark themes' own bubble is orange, like the star.
  ownQuote: { borderLeftColor: isDark ? colors.onPrimary : brandColors.star },
  sharedTarget: {
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    borderRadius: radii.lg,
  },
  sharedText: { flex: 1, gap: 2 },
  sharedTitle: { fontSize: 14, lineHeight: 18 },
  placeholder: { fontFamily: fonts.italic },
}));
