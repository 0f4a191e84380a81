import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useOpenTarget } from '../../hooks/engagement/useOpenTarget';
import type { TimelineRow } from '../../hooks/messages/timeline';
import { useOpenProfile } from '../../hooks/profile/useOpenProfile';
import type { UserSummary } from '../../services/api/generated';
import { type ChatMessage, isAcknowledged, type OutboxEntry } from '../../stores/outboxStore';
import { spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ChatBubble } from './ChatBubble';
import { ReplyGesture } from './ReplyGesture';
import { SendFailure } from './SendFailure';

const AVATAR_SIZE = 28;

export interface ChatMessageHandlers {
  onOpenImage: (message: ChatMessage) => void;
  /** pageY is the position of the touch, which a screen reader's action does not have. */
  onOpenMenu: (message: ChatMessage, pageY?: number) => void;
  /** Absent when the user cannot write. */
  onReply?: (messageId: string) => void;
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

function OutboxIcon({ entry }: { entry: OutboxEntry }) {
  return (
    <View style={useStyles().outboxIcon}>
      {entry.errorCode ? (
        <Icon icon={CircleAlert} color="danger" />
      ) : (
        <Icon icon={Clock} size={16} color="textMuted" />
      )}
    </View>
  );
}

export const ChatMessageRow = memo(function ChatMessageRow({
  onOpenImage,
  onOpenMenu,
  onReply,
  ...row
}: TimelineRow & ChatMessageHandlers) {
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const { message, isOwn, labeledSender } = row;
  const startReply = onReply && isAcknowledged(message) ? () => onReply(message.id) : undefined;

  function openMenu({ nativeEvent }: GestureResponderEvent) {
    onOpenMenu(message, nativeEvent.pageY);
  }

  function handlePress(event: GestureResponderEvent) {
    if (isAcknowledged(message) && message.sharedTarget) openTarget(message.sharedTarget);
    else if (message.image) onOpenImage(message);
    else openMenu(event);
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
      <ReplyGesture onReply={startReply}>
        <View role="article" style={[styles.line, isOwn && styles.ownLine]}>
          {labeledSender && (
            <View style={styles.avatarSlot}>
              {row.endsRun && <SenderAvatar sender={labeledSender} />}
            </View>
          )}
          {!isAcknowledged(message) && <OutboxIcon entry={message} />}
          <Pressable
            accessibilityActions={[{ name: 'longpress', label: 'Message options' }]}
            onAccessibilityAction={() => onOpenMenu(message)}
            onPress={handlePress}
            onLongPress={openMenu}
            style={styles.bubble}
          >
            <ChatBubble {...row} />
          </Pressable>
        </View>
      </ReplyGesture>
      {!isAcknowledged(message) && <SendFailure entry={message} />}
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
  outboxIcon: { alignSelf: 'center' },
  bubble: { maxWidth: '80%' },
}));
