import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useAdapters } from '../../context/AdaptersContext';
import {
  getNotificationPath,
  getNotificationText,
} from '../../hooks/notifications/notificationContent';
import { useDisplayNotification } from '../../hooks/notifications/useDisplayNotification';
import {
  invalidateNotifications,
  useMarkNotificationRead,
} from '../../hooks/notifications/useNotifications';
import { usePushRegistration } from '../../hooks/notifications/usePushRegistration';
import { useSocketEvent, useSocketResync } from '../../hooks/useSocketEvent';
import type { PushMessage } from '../../services/adapters/pushService';
import type { NotificationOutput } from '../../services/api/generated';
import { zNotificationOutput, zNotificationsChanged } from '../../services/api/generated/zod.gen';
import { invalidateOperations } from '../../services/api/queryCache';

/** A popular post causes many events a second. */
const REFETCH_INTERVAL_MS = 1_000;
/** Tells these messages apart from those of chats and reminders. */
const MESSAGE_ID_PREFIX = 'notification:';

function buildPushMessage(notification: NotificationOutput): PushMessage {
  const { subject, description, excerpt } = getNotificationText(notification);
  return {
    id: MESSAGE_ID_PREFIX + notification.id,
    title: `${subject} ${description}`,
    body: excerpt,
    path: getNotificationPath(notification),
  };
}

function invalidateActivity(): void {
  void invalidateNotifications();
  // The notification's target must not open with counts or comments from before it.
  void invalidateOperations('getPost', 'listComments', 'getProfile');
}

/** Keeps the badge and the list live, shows local notifications, and opens the tapped ones. */
export function NotificationSync() {
  const { pushService } = useAdapters();
  const linkTo = useLinkTo();
  const displayNotification = useDisplayNotification();
  const markNotificationRead = useMarkNotificationRead();
  const refetchActivity = useThrottledCallback(invalidateActivity, REFETCH_INTERVAL_MS);

  usePushRegistration();

  useSocketResync(refetchActivity);
  useSocketEvent('notification:changed', zNotificationsChanged, refetchActivity);
  useSocketEvent('notification:new', zNotificationOutput, notification => {
    refetchActivity();
    displayNotification(notification.type, buildPushMessage(notification));
  });

  const openMessage = useEffectEvent(({ id, path }: PushMessage) => {
    if (id?.startsWith(MESSAGE_ID_PREFIX)) markNotificationRead(id.slice(MESSAGE_ID_PREFIX.length));
    linkTo(path);
  });
  useEffect(() => pushService.onOpen(message => openMessage(message)), [pushService]);
  useEffect(() => pushService.onReceive(refetchActivity), [pushService, refetchActivity]);

  return null;
}
