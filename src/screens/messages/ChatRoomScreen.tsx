import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { StyleSheet, View } from 'react-native';
import { ChatHeader } from '../../components/messages/ChatHeader';
import { ChatSkeleton } from '../../components/messages/ChatSkeleton';
import { ChatView } from '../../components/messages/ChatView';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { QueryScreen } from '../../components/ui/QueryScreen';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useConversation } from '../../hooks/messages/useConversations';
import { getErrorCode } from '../../services/api/errors';
import type { ScreenProps } from '../../types/navigation';

export function ChatRoomScreen({ route, navigation }: ScreenProps<'ChatRoom'>) {
  const query = useConversation(route.params.conversationId);

  if (getErrorCode(query.error) === 'not_found') {
    return (
      <Screen title="Chat">
        <StatusMessage
          icon={MessageCircleOff}
          title="You’re not in this chat"
          message="You left it, or its admin removed you."
          action={{ label: 'Back to Messages', onPress: () => navigation.popTo('Messages') }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title="Chat" query={query} skeleton={<ChatSkeleton />}>
      {conversation => (
        <View style={styles.screen}>
          <ChatHeader conversation={conversation} />
          <OfflineBanner />
          <ChatView
            key={conversation.id}
            conversationId={conversation.id}
            conversation={conversation}
            emptyState={
              !conversation.isFrozen && (
                <StatusMessage
                  icon={MessageCircleHeart}
                  title="Say hello"
                  message="Ask what they have on repeat."
                />
              )
            }
          />
        </View>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
