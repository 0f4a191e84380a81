import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { getExcerptText, getSenderName } from '../../hooks/messages/labels';
import type { TimelineRow } from '../../hooks/messages/timeline';
import { type ChatMessage, isAcknowledged } from '../../stores/outboxStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { brandColors, fonts, radii, spacing } from '../../theme';
import { TargetThumbnail } from '../engagement/TargetThumbnail';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ChatImage } from './ChatImage';
import { ChatMessageText } from './ChatMessageText';

/** Describes an attachment that has no preview. */
function getAttachmentPlaceholder(message: ChatMessage): string | null {
  if (!isAcknowledged(message)) return message.sharedTarget && 'Shared a link';
  if (message.imageKey) return message.image ? null : 'Photo not available';
  return message.text || message.sharedTarget ? null : 'Shared link not available';
}

export interface ChatMessageContentProps {
  row: TimelineRow;
  onPressQuote?: () => void;
  /** The quote and the links receive their own touches, which the bubble then does not. */
  onLongPress?: (event: GestureResponderEvent) => void;
}

/** The quote, attachment and text inside a bubble. */
export function ChatMessageContent({ row, onPressQuote, onLongPress }: ChatMessageContentProps) {
  const styles = useStyles();
  const viewerId = useCurrentUserId();
  const attachmentWidth = Math.min(useWindowDimensions().width * 0.62, 320);
  const { message, isOwn, linksUrls } = row;
  const { replyTo, image, text } = message;
  const sharedTarget = isAcknowledged(message) ? message.sharedTarget : null;
  const placeholder = getAttachmentPlaceholder(message);
  const color = isOwn ? 'onPrimary' : 'text';
  const tint = <View style={[StyleSheet.absoluteFill, isOwn ? styles.ownTint : styles.tint]} />;

  return (
    <View style={[styles.content, (image || sharedTarget) && { width: attachmentWidth }]}>
      {replyTo && (
        <Pressable
          role={onPressQuote && 'link'}
          hitSlop={spacing.sm}
          onPress={onPressQuote}
          onLongPress={onLongPress}
          style={[styles.quote, isOwn && styles.ownQuote]}
        >
          {tint}
          <Text variant="caption" color={color} numberOfLines={2}>
            <Text variant="label" color={color}>
              {replyTo.sender.id === viewerId ? 'You' : getSenderName(replyTo.sender)}
            </Text>
            {` · ${getExcerptText(replyTo)}`}
          </Text>
        </Pressable>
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
      {text && (
        <ChatMessageText
          text={text}
          isOwn={isOwn}
          linksUrls={linksUrls}
          onLongPress={onLongPress}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  content: { gap: spacing.xs },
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
