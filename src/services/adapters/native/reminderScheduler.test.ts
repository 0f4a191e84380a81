import * as Notifications from 'expo-notifications';
import { reminderScheduler } from './reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

test('the channel exists before permission is requested', async () => {
  await reminderScheduler.requestPermission();

  const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [permissionOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(permissionOrder);
});

test('a denied permission resolves to false', async () => {
  expect(await reminderScheduler.requestPermission()).toBe(false);
});

test('a reminder is scheduled for its date, with the path to open', async () => {
  const firesAt = new Date('2027-03-12T03:50:00Z');

  await reminderScheduler.replaceReminders([
    { eventId: 'a', title: 'Comeback', body: 'Soon', path: '/artists/twice', firesAt },
  ]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder:a',
    content: { title: 'Comeback', body: 'Soon', sound: true, data: { path: '/artists/twice' } },
    trigger: { type: 'date', date: firesAt, channelId: 'reminders' },
  });
});

test('only earlier reminders are cancelled', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: 'reminder:a' },
    { identifier: 'other' },
  ]);

  await reminderScheduler.replaceReminders([]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['reminder:a']]);
});
