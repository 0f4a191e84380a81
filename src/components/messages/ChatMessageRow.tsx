import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { TimelineRow } from '../../hooks/messages/timeline';
import { useOpenProfile } from '../../hooks/profile/useOpenProfile';
import type { UserSummary } from '../../services/api/generated';
import { isAcknowledged, type OutboxEntry } from '../../stores/outboxStore';
import { spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { MessageEntrance } from './MessageEntrance';
import { type BubbleHandlers, PressableBubble } from './PressableBubble';
import { ReplyGesture } from './ReplyGesture';
import { SendFailure } from './SendFailure';
import { UnreadDivider } from './UnreadDivider';

const AVATAR_SIZE = 28;

export interface ChatMessageRowProps extends TimelineRow, BubbleHandlers {
  isHighlighted: boolean;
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

/** Takes the fields of its TimelineRow as props, so that memo compares them one by one. */
export const ChatMessageRow = memo(function ChatMessageRow({
  isHighlighted,
  onOpenImage,
  onOpenMenu,
  onJumpToMessage,
  onReply,
  ...row
}: ChatMessageRowProps) {
  const styles = useStyles();
  const { message, isOwn, labeledSender } = row;
  const startReply = onReply && isAcknowledged(message) ? () => onReply(message.id) : undefined;

  return (
    <View style={row.endsRun ? styles.runEnd : styles.runMiddle}>
      {row.dayLabel && (
        <Text variant="label" color="textMuted" align="center" style={styles.dayLabel}>
          {row.dayLabel}
        </Text>
      )}
      {row.isFirstUnread && <UnreadDivider />}
      <MessageEntrance message={message}>
        {isHighlighted && <View testID="message-highlight" style={styles.highlight} />}
        <ReplyGesture onReply={startReply}>
          <View style={[styles.line, isOwn && styles.ownLine]}>
            {labeledSender && (
              <View style={styles.avatarSlot}>
                {row.endsRun && <SenderAvatar sender={labeledSender} />}
              </View>
            )}
            {!isAcknowledged(message) && <OutboxIcon entry={message} />}
            <PressableBubble
              row={row}
              onOpenImage={onOpenImage}
              onOpenMenu={onOpenMenu}
              onJumpToMessage={onJumpToMessage}
            />
          </View>
        </ReplyGesture>
      </MessageEntrance>
      {!isAcknowledged(message) && <SendFailure entry={message} />}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  runMiddle: { paddingBottom: 3 },
  runEnd: { paddingBottom: 10 },
  dayLabel: { paddingTop: spacing.xs, paddingBottom: 10 },
  highlight: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: -spacing.lg,
    right: -spacing.lg,
    opacity: 0.18,
    backgroundColor: colors.link,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownLine: { justifyContent: 'flex-end' },
  avatarSlot: { width: AVATAR_SIZE },
  outboxIcon: { alignSelf: 'center' },
}));
