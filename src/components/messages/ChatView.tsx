import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../context/AdaptersContext';
import { useIsSuspended } from '../../hooks/account/useCurrentUser';
import { buildExcerpt } from '../../hooks/messages/labels';
import { useChatHistory } from '../../hooks/messages/useChatHistory';
import { useMessageInteractions } from '../../hooks/messages/useMessageInteractions';
import { useReadReceipts } from '../../hooks/messages/useReadReceipts';
import { useTimeline } from '../../hooks/messages/useTimeline';
import type { ConversationDetail } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';
import { ChatComposer } from './ChatComposer';
import { ChatMessageList } from './ChatMessageList';
import { ChatMessageMenu } from './ChatMessageMenu';
import { ReadOnlyFooter } from './ReadOnlyFooter';
import { TypingStatus } from './TypingStatus';

interface ChatViewProps {
  conversationId: string;
  /** Absent for an open chat, which has no members. */
  conversation?: ConversationDetail;
  emptyState: ReactNode;
}

/**
 * The messages and the composer of any conversation. Its parent must fill the screen, because the
 * message menu covers the parent.
 */
export function ChatView({ conversationId, conversation, emptyState }: ChatViewProps) {
  const insets = useSafeAreaInsets();
  const { ImageViewer } = useAdapters();
  const userId = useCurrentUserId();
  const isSuspended = useIsSuspended();
  const history = useChatHistory(conversationId);
  const rows = useTimeline(conversationId, conversation, history.items);
  const { menuRow, viewedImageUrl, ...interactions } = useMessageInteractions(rows);
  const [replyToId, setReplyToId] = useState<string | null>(null);
  const replyTo = history.items.find(message => message.id === replyToId);
  const canWrite =
    userId !== null && !isSuspended && !conversation?.isRequest && !conversation?.isFrozen;
  const startReply = canWrite ? setReplyToId : undefined;

  useReadReceipts(conversationId, conversation, history.items[0]?.sequenceNumber ?? 0);

  return (
    <>
      <View aria-hidden={Boolean(menuRow)} style={styles.frame}>
        <KeyboardAvoidingView
          automaticOffset
          behavior="translate-with-padding"
          // The open keyboard covers the bottom inset.
          keyboardVerticalOffset={-insets.bottom}
          style={styles.content}
        >
          <ChatMessageList
            history={history}
            rows={rows}
            emptyState={emptyState}
            onOpenImage={interactions.openImage}
            onOpenMenu={interactions.openMenu}
            onReply={startReply}
          />
          <View style={{ paddingBottom: insets.bottom }}>
            {conversation && <TypingStatus conversation={conversation} />}
            {canWrite && conversation?.isPending && (
              <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
                This goes to their Requests. It’s text only until they accept.
              </Text>
            )}
            {canWrite ? (
              <ChatComposer
                conversationId={conversationId}
                senderId={userId}
                allowsImages={conversation !== undefined && !conversation.isPending}
                announcesTyping={conversation !== undefined}
                replyTo={replyTo ? buildExcerpt(replyTo) : null}
                onClearReply={() => setReplyToId(null)}
              />
            ) : (
              <ReadOnlyFooter conversation={conversation} />
            )}
          </View>
        </KeyboardAvoidingView>
      </View>
      {menuRow && (
        <ChatMessageMenu
          row={menuRow}
          anchorY={interactions.menuAnchorY}
          onReply={startReply}
          onClose={interactions.closeMenu}
        />
      )}
      {viewedImageUrl && (
        <ImageViewer
          imageUrls={[viewedImageUrl]}
          initialIndex={0}
          onClose={interactions.closeImage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Clips the list while it moves up with the keyboard.
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  hint: { paddingHorizontal: spacing.lg },
});
