import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { getConversationTitle, getExcerptText, getPreviewText } from '../../hooks/messages/labels';
import type { ConversationOutput } from '../../services/api/generated';
import { useMessageDraft } from '../../stores/messageDraftStore';
import { type OutboxEntry, useOutboxStore } from '../../stores/outboxStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { fonts, radii, spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { CountBadge } from '../ui/CountBadge';
import { Pressable, type PressableProps } from '../ui/Pressable';
import { StatusTag, type StatusTagProps } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { ConversationAvatar } from './ConversationAvatar';

interface ConversationRowProps extends PressableProps {
  conversation: ConversationOutput;
}

function getStatusTag(
  outboxEntry: OutboxEntry | undefined,
  showsDraft: boolean,
): StatusTagProps | null {
  if (outboxEntry?.errorCode) return { label: 'Not sent', color: 'danger' };
  if (showsDraft) return { label: 'Draft', color: 'link' };
  return outboxEntry ? { label: 'Queued' } : null;
}

export function ConversationRow({ conversation, ...pressProps }: ConversationRowProps) {
  const styles = useStyles();
  const userId = useCurrentUserId();
  const outboxEntry = useOutboxStore(({ entries }) =>
    entries.find(entry => entry.conversationId === conversation.id && entry.senderId === userId),
  );
  const [draft] = useMessageDraft(userId ?? '', conversation.id);
  const unreadCount = conversation.isRequest ? 0 : conversation.unreadCount;
  const isUnread = unreadCount > 0;
  const title = getConversationTitle(conversation);
  const showsDraft = draft.trim() !== '' && !isUnread && !outboxEntry;
  const preview = showsDraft
    ? getExcerptText({ text: draft.trim(), hasImage: false })
    : getPreviewText(conversation, userId);
  const statusTag = getStatusTag(outboxEntry, showsDraft);
  const labelParts = [title, isUnread && `${unreadCount} unread`, preview, statusTag?.label];

  return (
    <Pressable
      aria-label={labelParts.filter(Boolean).join(', ')}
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
          {statusTag && <StatusTag {...statusTag} />}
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
