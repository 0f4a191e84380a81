import { cancelAllScheduledNotificationsAsync } from 'expo-notifications';
import type { ReminderScheduler } from '../reminderScheduler';

export const reminderScheduler: ReminderScheduler = {
  cancelAll: cancelAllScheduledNotificationsAsync,
};
