import { format } from 'date-fns/format';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { getSenderName } from '../../hooks/messages/labels';
import type { TimelineRow } from '../../hooks/messages/timeline';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';
import { ChatMessageContent, type ChatMessageContentProps } from './ChatMessageContent';

const BUBBLE_RADIUS = 20;
const JOINED_RADIUS = 8;
const TAIL_RADIUS = 4;

/** Tightens the corners on the sender's side, which joins the bubbles of a run. */
function getCornerStyle({ isOwn, startsRun, endsRun }: TimelineRow) {
  const top = startsRun ? BUBBLE_RADIUS : JOINED_RADIUS;
  const bottom = endsRun ? TAIL_RADIUS : JOINED_RADIUS;
  return isOwn
    ? { borderTopRightRadius: top, borderBottomRightRadius: bottom }
    : { borderTopLeftRadius: top, borderBottomLeftRadius: bottom };
}

export function ChatBubble({ row, ...handlers }: ChatMessageContentProps) {
  const styles = useStyles();
  const { message, isOwn, labeledSender, statusLabel } = row;
  const time = format(message.sentAt, 'h:mm a');

  return (
    <View style={[styles.bubble, isOwn && styles.ownBubble, getCornerStyle(row)]}>
      {labeledSender && row.startsRun && (
        <Text
          variant="labelStrong"
          color={labeledSender.deleted ? 'textMuted' : 'link'}
          numberOfLines={1}
        >
          {getSenderName(labeledSender)}
          {labeledSender.role === 'editor' && ' · Editor'}
        </Text>
      )}
      <ChatMessageContent row={row} {...handlers} />
      <Text
        variant="small"
        color={isOwn ? 'onPrimary' : 'textMuted'}
        align="right"
        style={[styles.time, isOwn && styles.ownTime]}
      >
        {statusLabel ? `${time} · ${statusLabel}` : time}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    gap: spacing.xs,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    paddingHorizontal: 13,
    borderRadius: BUBBLE_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  ownBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
  time: { marginTop: -3 },
  ownTime: { opacity: 0.85 },
}));
