import { useLinkTo } from '@react-navigation/native';
import { onlineManager, useMutation, useQuery } from '@tanstack/react-query';
import type { NotificationOutput, NotificationType } from '../../services/api/generated';
import {
  getUnreadNotificationCountOptions,
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
  markNotificationReadMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { useCurrentUserId } from '../../stores/sessionStore';
import { usePagedQuery } from '../usePagedQuery';
import { getNotificationPath } from './notificationContent';

export function invalidateNotifications(): Promise<void> {
  return invalidateOperations('getUnreadNotificationCount', 'listNotifications');
}

/** The fan's notifications of one type, or of all types without it. */
export function useNotifications(type?: NotificationType) {
  return usePagedQuery({
    ...listNotificationsInfiniteOptions({ query: { type } }),
    refetchOnMount: 'always',
  });
}

export function useUnreadNotificationCount(): number {
  const isSignedIn = useCurrentUserId() !== null;
  const { data } = useQuery({ ...getUnreadNotificationCountOptions(), enabled: isSignedIn });
  return data?.unreadCount ?? 0;
}

export function useMarkAllNotificationsRead() {
  return useMutation({ ...markAllNotificationsReadMutation(), onSuccess: invalidateNotifications });
}

/** A failure is silent: the notification stays unread. */
export function useMarkNotificationRead(): (notificationId: string) => void {
  const { mutate } = useMutation({
    ...markNotificationReadMutation(),
    onSuccess: invalidateNotifications,
    meta: { hasInlineError: true },
  });
  return id => onlineManager.isOnline() && mutate({ path: { id } });
}

export function useOpenNotification(): (notification: NotificationOutput) => void {
  const linkTo = useLinkTo();
  const markNotificationRead = useMarkNotificationRead();

  return notification => {
    if (!notification.read) markNotificationRead(notification.id);
    linkTo(getNotificationPath(notification));
  };
}
