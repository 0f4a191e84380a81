import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useOpenChat } from '../../hooks/messages/useConversations';
import { StatusMessage } from '../ui/StatusMessage';
import { ChatQueryView } from './ChatQueryView';
import { ChatView } from './ChatView';

/** An artist's public chat. Its parent must fill the screen, and not scroll. */
export function OpenChat({ artistId }: { artistId: string }) {
  const query = useOpenChat(artistId);

  return (
    <ChatQueryView query={query}>
      {({ id }) => (
        <ChatView
          key={id}
          conversationId={id}
          emptyState={
            <StatusMessage
              icon={MessagesSquare}
              title="Start the chant"
              message="No one has written yet. Every fan on this page will see your message."
            />
          }
        />
      )}
    </ChatQueryView>
  );
}
