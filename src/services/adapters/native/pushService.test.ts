import * as Notifications from 'expo-notifications';
import { pushService } from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const message = { id: 'n1', title: 'New like', body: 'Encore night', path: '/posts/p1' };
const request = {
  identifier: 'n1',
  content: { title: 'New like', body: 'Encore night', sound: true, data: { path: '/posts/p1' } },
};

function setPermission(granted) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
}

beforeEach(() => setPermission(true));

test('register resolves to the device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });

  expect(await pushService.register()).toBe('device-token');
});

test('register resolves to null when permission is denied', async () => {
  setPermission(false);

  expect(await pushService.register()).toBeNull();
});

test('register resolves to null when the system issues no token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

  expect(await pushService.register()).toBeNull();
});

test('unregister removes the displayed notifications of a device without a token', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('no token'));

  await pushService.unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('displayMessage schedules an immediate notification', async () => {
  await pushService.displayMessage(message);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    ...request,
    trigger: { channelId: 'activity' },
  });
});

test('displayMessage does nothing without permission', async () => {
  setPermission(false);

  await pushService.displayMessage(message);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('onReceive reports an arriving notification', () => {
  const listener = jest.fn();
  pushService.onReceive(listener);

  Notifications.addNotificationReceivedListener.mock.lastCall[0]({ request });

  expect(listener).toHaveBeenCalledWith(message);
});

test('onOpen reports a tapped notification', () => {
  const listener = jest.fn();
  pushService.onOpen(listener);

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ notification: { request } });

  expect(listener).toHaveBeenCalledWith(message);
});

test('onOpen reports the notification that started the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  const listener = jest.fn();

  pushService.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(message);
});
