import { useState } from 'react';
import { getConversationTitle } from '../../hooks/messages/labels';
import { useInbox } from '../../hooks/messages/useConversations';
import type { TargetInput } from '../../services/api/generated';
import { enqueueMessage } from '../../stores/outboxStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { RecipientRow } from '../engagement/RecipientRow';
import { RECIPIENT_AVATAR_SIZE, RecipientTile } from '../engagement/RecipientTile';
import { ConversationAvatar } from './ConversationAvatar';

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
  // A send moves its conversation to the top of the inbox, which must not move the next tap's tile.
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  const getOrderIndex = (id: string) =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  const conversations = inbox.items
    .filter(({ isFrozen, isPending }) => !isFrozen && !isPending)
    .sort((first, second) => getOrderIndex(first.id) - getOrderIndex(second.id));
  if (senderId === null) return null;

  const sendTarget = (conversationId: string) => {
    enqueueMessage({ conversationId, senderId, sharedTarget });
    setSentIds([...sentIds, conversationId]);
    setOrderedIds(conversations.map(conversation => conversation.id));
  };

  return (
    <RecipientRow
      query={{ ...inbox, items: conversations }}
      emptyTexts={EMPTY_TEXTS}
      renderTile={conversation => {
        const title = getConversationTitle(conversation);
        const isSent = sentIds.includes(conversation.id);
        return (
          <RecipientTile
            aria-label={`${isSent ? 'Sent' : 'Send'} to ${title}`}
            name={title}
            avatar={<ConversationAvatar conversation={conversation} size={RECIPIENT_AVATAR_SIZE} />}
            isSent={isSent}
            onSend={() => sendTarget(conversation.id)}
          />
        );
      }}
    />
  );
}
