import { format } from 'date-fns/format';
import { memo } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useOpenTarget } from '../../hooks/engagement/useOpenTarget';
import { getSenderName } from '../../hooks/messages/labels';
import type { TimelineRow } from '../../hooks/messages/timeline';
import { useOpenProfile } from '../../hooks/profile/useOpenProfile';
import { CodedError, getErrorMessage } from '../../services/api/errors';
import type { UserSummary } from '../../services/api/generated';
import { type ChatMessage, isAcknowledged, retryOutboxEntry } from '../../stores/outboxStore';
import { spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ChatMessageContent } from './ChatMessageContent';

const AVATAR_SIZE = 28;
const BUBBLE_RADIUS = 20;
const JOINED_RADIUS = 8;
const TAIL_RADIUS = 4;

export interface ChatMessageHandlers {
  onOpenImage: (message: ChatMessage) => void;
  onOpenMenu: (message: ChatMessage) => void;
}

/** Tightens the corners on the sender's side, which joins the bubbles of a run. */
function getCornerStyle({ isOwn, startsRun, endsRun }: TimelineRow) {
  const top = startsRun ? BUBBLE_RADIUS : JOINED_RADIUS;
  const bottom = endsRun ? TAIL_RADIUS : JOINED_RADIUS;
  return isOwn
    ? { borderTopRightRadius: top, borderBottomRightRadius: bottom }
    : { borderTopLeftRadius: top, borderBottomLeftRadius: bottom };
}

function SenderAvatar({ sender }: { sender: UserSummary }) {
  const openProfile = useOpenProfile();
  const avatar = <Avatar user={sender} size={AVATAR_SIZE} />;
  if (sender.deleted) return avatar;
  return (
    <Pressable
      role="link"
      aria-label={`@${sender.handle}`}
      hitSlop={spacing.sm}
      onPress={() => openProfile(sender.id)}
    >
      {avatar}
    </Pressable>
  );
}

export const ChatMessageRow = memo(function ChatMessageRow({
  onOpenImage,
  onOpenMenu,
  ...row
}: TimelineRow & ChatMessageHandlers) {
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const { message, isOwn, statusLabel } = row;
  const sender =
    !isOwn && isAcknowledged(message) && message.conversationKind !== 'dm' ? message.sender : null;
  const time = format(message.sentAt, 'h:mm a');

  function handlePress() {
    if (isAcknowledged(message) && message.sharedTarget) openTarget(message.sharedTarget);
    else if (message.image) onOpenImage(message);
    else onOpenMenu(message);
  }

  return (
    <View style={row.endsRun ? styles.runEnd : styles.runMiddle}>
      {row.dayLabel && (
        <Text variant="label" color="textMuted" align="center" style={styles.dayLabel}>
          {row.dayLabel}
        </Text>
      )}
      {row.isFirstUnread && (
        <View style={styles.unreadDivider}>
          <View style={styles.dividerLine} />
          <Text variant="overline" color="link">
            New messages
          </Text>
          <View style={styles.dividerLine} />
        </View>
      )}
      <View role="article" style={[styles.line, isOwn && styles.ownLine]}>
        {sender && (
          <View style={styles.avatarSlot}>{row.endsRun && <SenderAvatar sender={sender} />}</View>
        )}
        <Pressable
          accessibilityActions={[{ name: 'longpress', label: 'Message options' }]}
          onAccessibilityAction={() => onOpenMenu(message)}
          onPress={handlePress}
          onLongPress={() => onOpenMenu(message)}
          style={[styles.bubble, isOwn && styles.ownBubble, getCornerStyle(row)]}
        >
          {sender && row.startsRun && (
            <Text
              variant="labelStrong"
              color={sender.deleted ? 'textMuted' : 'link'}
              numberOfLines={1}
            >
              {getSenderName(sender)}
              {sender.role === 'editor' && ' · Editor'}
            </Text>
          )}
          <ChatMessageContent message={message} isOwn={isOwn} />
          <Text
            variant="small"
            color={isOwn ? 'onPrimary' : 'textMuted'}
            align="right"
            style={[styles.time, isOwn && styles.ownTime]}
          >
            {statusLabel ? `${time} · ${statusLabel}` : time}
          </Text>
        </Pressable>
      </View>
      {!isAcknowledged(message) && message.errorCode && (
        <View role="alert" style={styles.failure}>
          <Text variant="caption" color="danger" align="right" style={styles.failureText}>
            {getErrorMessage(new CodedError(message.errorCode))}
          </Text>
          <Button
            label="Retry"
            variant="outline"
            size="small"
            onPress={() => retryOutboxEntry(message)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  runMiddle: { paddingBottom: 3 },
  runEnd: { paddingBottom: 10 },
  dayLabel: { paddingTop: spacing.xs, paddingBottom: 10 },
  unreadDivider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 2,
    paddingBottom: spacing.md,
  },
  dividerLine: { flex: 1, height: 1, opacity: 0.35, backgroundColor: colors.link },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownLine: { justifyContent: 'flex-end' },
  avatarSlot: { width: AVATAR_SIZE },
  bubble: {
    maxWidth: '80%',
    gap: spacing.xs,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    paddingHorizontal: 13,
    borderRadius: BUBBLE_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
  time: { marginTop: -3 },
  ownTime: { opacity: 0.85 },
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: 6 },
  failureText: { flex: 1 },
}));
