import type { NotificationOutput } from '../../services/api/generated';
import { formatQuantity } from '../../utils/numbers';

interface NotificationText {
  /** The emphasized start of the sentence, such as "@nova_jay". */
  subject: string;
  /** The rest of the sentence, such as "and 2 others liked your post". */
  description: string;
  /** The comment, headline, caption or giveaway title; empty when there is none. */
  excerpt: string;
}

function getActionText({ type, targetType, comment }: NotificationOutput): string {
  switch (type) {
    case 'like':
      return 'liked your post';
    case 'reply':
      return comment?.parentId ? 'replied to your comment' : 'commented on your post';
    case 'recommend':
      return targetType === 'post' ? 'recommended a post' : 'recommended a story';
    case 'follow':
      return 'started following you';
    case 'giveaway':
      return 'See how to claim your prize';
  }
}

export function getNotificationText(notification: NotificationOutput): NotificationText {
  const { actor, otherActorCount, comment, giveawayTitle, target } = notification;
  const otherActors = otherActorCount > 0 ? `and ${formatQuantity(otherActorCount, 'other')} ` : '';
  return {
    subject: actor ? `@${actor.handle}` : 'You won!',
    description: `${otherActors}${getActionText(notification)}`,
    excerpt: comment?.text ?? giveawayTitle ?? target?.title ?? '',
  };
}

/** Returns the path of navigation/linking.ts that opens the notification's target. */
export function getNotificationPath(notification: NotificationOutput): string {
  const { targetType, targetId, target, comment } = notification;
  const query = comment ? `?commentId=${comment.id}` : '';

  switch (targetType) {
    case 'post':
      return `/posts/${targetId}${query}`;
    case 'content':
      return `/${target?.sourceType === 'editorial' ? 'articles' : 'content'}/${targetId}${query}`;
    case 'giveaway':
      return `/giveaways/${targetId}`;
    case 'user':
      // Several new followers are listed on the recipient's own profile.
      return `/users/${notification.otherActorCount > 0 ? notification.userId : targetId}`;
  }
}
