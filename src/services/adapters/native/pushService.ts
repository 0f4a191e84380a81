import * as Notifications from 'expo-notifications';
import type { PushMessage, PushService } from '../pushService';

const CHANNEL_ID = 'activity';
const DEFAULT_PATH = '/notifications';

// The app's only handler. Without one, a notification or reminder is hidden in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function convertToMessage({ request }: Notifications.Notification): PushMessage {
  const { title, body, data } = request.content;
  const path = typeof data?.path === 'string' ? data.path : DEFAULT_PATH;
  return { id: request.identifier, title: title ?? '', body: body ?? '', path };
}

async function isPermissionDenied(): Promise<boolean> {
  return !(await Notifications.getPermissionsAsync()).granted;
}

export const pushService: PushService = {
  isPermissionDenied,

  async register() {
    // Android 13 prompts only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Activity and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return null;
    // Android rejects token calls in a build without a push vendor; local display still works.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return token && token.data;
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync().catch(() => undefined);
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(notification =>
      listener(convertToMessage(notification)),
    );
    return () => subscription.remove();
  },

  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(convertToMessage(response.notification));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async displayMessage({ id, title, body, path }) {
    if (await isPermissionDenied()) return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      // A trigger with only a channel fires at once.
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
