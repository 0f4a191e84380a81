import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { StyleSheet, View } from 'react-native';
import { ChatHeader } from '../../components/messages/ChatHeader';
import { ChatQueryView } from '../../components/messages/ChatQueryView';
import { ChatView } from '../../components/messages/ChatView';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { findInboxConversation } from '../../hooks/messages/chatCache';
import { useConversation } from '../../hooks/messages/useConversations';
import { isMissingResource } from '../../services/api/errors';
import type { ConversationDetail } from '../../services/api/generated';
import type { ScreenProps } from '../../types/navigation';

function EmptyChat({ conversation }: { conversation: ConversationDetail }) {
  if (conversation.isFrozen) return null;
  const texts = conversation.isRequest
    ? { title: 'No messages yet', message: 'Accept to write the first one.' }
    : { title: 'Say hello', message: 'Ask what they have on repeat.' };
  return <StatusMessage icon={MessageCircleHeart} {...texts} />;
}

export function ChatRoomScreen({ route, navigation }: ScreenProps<'ChatRoom'>) {
  const { conversationId } = route.params;
  const query = useConversation(conversationId);

  if (isMissingResource(query.error)) {
    return (
      <Screen title="Chat">
        <ScreenScrollView>
          <StatusMessage
            icon={MessageCircleOff}
            title="You’re not in this chat"
            message="You left it, or its admin removed you."
            action={{ label: 'Back to Messages', onPress: () => navigation.popTo('Messages') }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      <ChatHeader conversation={query.data ?? findInboxConversation(conversationId)} />
      <OfflineBanner />
      <ChatQueryView query={query}>
        {conversation => (
          <ChatView
            key={conversation.id}
            conversationId={conversation.id}
            conversation={conversation}
            emptyState={<EmptyChat conversation={conversation} />}
          />
        )}
      </ChatQueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
