import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { getConversationTitle, getPreviewText } from '../../hooks/messages/labels';
import type { ConversationOutput } from '../../services/api/generated';
import { useOutboxStore } from '../../stores/outboxStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { fonts, radii, spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { CountBadge } from '../ui/CountBadge';
import { Pressable, type PressableProps } from '../ui/Pressable';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { ConversationAvatar } from './ConversationAvatar';

interface ConversationRowProps extends PressableProps {
  conversation: ConversationOutput;
}

export function ConversationRow({ conversation, ...pressProps }: ConversationRowProps) {
  const styles = useStyles();
  const userId = useCurrentUserId();
  const outboxEntry = useOutboxStore(({ entries }) =>
    entries.find(entry => entry.conversationId === conversation.id && entry.senderId === userId),
  );
  const unreadCount = conversation.isRequest ? 0 : conversation.unreadCount;
  const isUnread = unreadCount > 0;
  const title = getConversationTitle(conversation);
  const preview = getPreviewText(conversation, userId);

  return (
    <Pressable
      aria-label={isUnread ? `${title}, ${unreadCount} unread, ${preview}` : `${title}, ${preview}`}
      {...pressProps}
      style={[styles.row, isUnread && styles.unreadRow]}
    >
      <ConversationAvatar conversation={conversation} size={48} />
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.lineText}>
            {title}
          </Text>
          {conversation.lastMessageAt && (
            <Text variant="caption" color="textMuted">
              {formatAge(conversation.lastMessageAt)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={[styles.lineText, styles.preview, isUnread && styles.unreadPreview]}
          >
            {preview}
          </Text>
          {outboxEntry?.errorCode === null && <StatusTag label="Queued" />}
          {outboxEntry?.errorCode && <StatusTag label="Not sent" color="danger" />}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  unreadRow: { paddingLeft: 12, borderLeftWidth: 3, borderLeftColor: colors.primary },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lineText: { flex: 1 },
  preview: { fontSize: 14, lineHeight: 20 },
  unreadPreview: { fontFamily: fonts.medium },
}));
