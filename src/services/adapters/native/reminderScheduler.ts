import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import type { Reminder, ReminderScheduler } from '../reminderScheduler';

const CHANNEL_ID = 'reminders';
const IDENTIFIER_PREFIX = 'reminder:';

async function requestPermission(): Promise<boolean> {
  // Android 13 shows its prompt only after a channel exists.
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Event reminders',
    importance: AndroidImportance.HIGH,
  });
  return (await requestPermissionsAsync()).granted;
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(IDENTIFIER_PREFIX)) {
      await cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const { eventId, title, body, path, firesAt } of reminders) {
    await scheduleNotificationAsync({
      identifier: IDENTIFIER_PREFIX + eventId,
      content: { title, body, sound: true, data: { path } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: firesAt, channelId: CHANNEL_ID },
    });
  }
}

export const reminderScheduler: ReminderScheduler = { requestPermission, replaceReminders };
