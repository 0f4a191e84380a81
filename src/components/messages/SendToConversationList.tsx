import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getConversationTitle } from '../../hooks/messages/labels';
import { useInbox } from '../../hooks/messages/useConversations';
import type { TargetInput } from '../../services/api/generated';
import { enqueueMessage } from '../../stores/outboxStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { Pressable } from '../ui/Pressable';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { ConversationAvatar } from './ConversationAvatar';

const AVATAR_SIZE = 56;

const EMPTY_TEXTS = {
  loaded: 'Your chats will appear here once you’ve messaged a fan.',
  offline: 'Your chats will load when you’re back online.',
  failed: 'Couldn’t load your chats.',
};

/** A row of recent conversations. A tap queues sharedTarget as a message to one. */
export function SendToConversationList({ sharedTarget }: { sharedTarget: TargetInput }) {
  const senderId = useCurrentUserId();
  const inbox = useInbox('chats');
  const [sentIds, setSentIds] = useState<string[]>([]);
  const conversations = inbox.items.filter(({ isFrozen, isPending }) => !isFrozen && !isPending);

  if (senderId === null) return null;
  if (inbox.status === 'loading') {
    return (
      <Skeleton style={styles.status}>
        {[0, 1, 2, 3].map(index => (
          <SkeletonBlock key={index} width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
        ))}
      </Skeleton>
    );
  }
  if (conversations.length === 0) {
    return (
      <View style={styles.status}>
        <Text variant="caption" color="textMuted" style={styles.statusText}>
          {EMPTY_TEXTS[inbox.status]}
        </Text>
        {inbox.status === 'failed' && (
          <Button label="Retry" variant="outline" size="small" onPress={inbox.refresh} />
        )}
      </View>
    );
  }

  const sendTarget = (conversationId: string) => {
    enqueueMessage({ conversationId, senderId, sharedTarget });
    setSentIds([...sentIds, conversationId]);
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {conversations.map(conversation => {
        const title = getConversationTitle(conversation);
        const isSent = sentIds.includes(conversation.id);
        return (
          <Pressable
            key={conversation.id}
            aria-label={isSent ? `Sent to ${title}` : `Send to ${title}`}
            onPress={isSent ? undefined : () => sendTarget(conversation.id)}
            style={styles.tile}
          >
            <ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />
            <View style={styles.checkMark}>{isSent && <CheckMark isChecked />}</View>
            <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {isSent ? 'Sent' : title}
            </Text>
          </Pressable>
        );
      })}
      {inbox.nextPageStatus !== 'loaded' && (
        <Button label="More" variant="plain" onPress={inbox.loadNextPage} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  statusText: { flex: 1 },
  row: { gap: spacing.xs, padding: spacing.sm },
  tile: { width: 76, alignItems: 'center', gap: 6 },
  checkMark: { position: 'absolute', top: 34, right: 6 },
});
