import type { MediaOutput } from '../../services/api/generated';
import { getMessageOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../services/api/queryClient';
import { type ChatMessage, isAcknowledged } from '../../stores/outboxStore';

/** Resolves to the message's image with newly signed URLs, or to null on a failure. */
export async function renewMessageImage(message: ChatMessage): Promise<MediaOutput | null> {
  if (!isAcknowledged(message)) return null;
  const options = getMessageOptions({
    path: { id: message.conversationId, messageId: message.id },
  });
  const renewedMessage = await queryClient.fetchQuery({ ...options, gcTime: 0 }).catch(() => null);
  return renewedMessage?.image ?? null;
}
