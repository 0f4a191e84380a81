import type {
  ConversationOutput,
  MessageExcerpt,
  MessageOutput,
  UserSummary,
} from '../../services/api/generated';
import { formatUserName } from '../../utils/userNames';

export function getSenderName(user: UserSummary): string {
  return user.handle ?? 'Deleted user';
}

export function getConversationTitle({ peer, name }: ConversationOutput): string {
  return peer ? formatUserName(peer) : (name ?? 'Group chat');
}

export function getExcerptText({ text, hasImage }: Pick<MessageExcerpt, 'text' | 'hasImage'>) {
  return text?.replace(/\s+/g, ' ') ?? (hasImage ? 'Photo' : 'Shared a link');
}

export function buildExcerpt({ id, sender, text, imageKey }: MessageOutput): MessageExcerpt {
  return { id, sender, text, hasImage: imageKey !== null };
}

export function getPreviewText(conversation: ConversationOutput, viewerId: string | null): string {
  const { lastMessage, kind } = conversation;
  if (!lastMessage) return 'No messages yet';
  const text = getExcerptText(lastMessage);
  if (lastMessage.sender.id === viewerId) return `You: ${text}`;
  return kind === 'group' ? `${getSenderName(lastMessage.sender)}: ${text}` : text;
}
