import { act, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { buildNotification } from '../../../test/factories/engagement';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { endSession, expireSession } from '../../stores/sessionStore';
import { NotificationSync } from './NotificationSync';
import { NotificationsButton } from './NotificationsButton';

function SyncedButton() {
  return (
    <>
      <NotificationSync />
      <NotificationsButton />
    </>
  );
}

async function renderSync({ token = 'device-token', mutedTypes = [] } = {}) {
  const { pushService } = createFakeAdapters();
  pushService.register.mockResolvedValue(token);
  signInAsFan();
  apiMock.onPut('/me/push-token').reply(204);
  apiMock.onGet('/me/push-settings').reply(200, { mutedTypes });
  apiMock.onGet('/notifications/unread-count').reply(200, { unreadCount: 1 });
  const { socket } = await renderScreen(SyncedButton, { adapters: { pushService } });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  return { pushService, socket };
}

test('registers the device token', async () => {
  await renderSync();

  await waitFor(() => expect(apiMock.history.put[0]?.data).toBe('{"token":"device-token"}'));
});

test('updates the badge when push is denied', async () => {
  const { socket } = await renderSync({ token: null });
  apiMock.onGet('/notifications/unread-count').reply(200, { unreadCount: 2 });

  await socket.receive('notification:new', buildNotification());

  expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});

test('displays a socket event as a local notification', async () => {
  const { pushService, socket } = await renderSync();

  await socket.receive('notification:new', buildNotification());

  expect(pushService.displayMessage).toHaveBeenCalledWith(
    expect.objectContaining({ title: '@nova_jay liked your post', body: 'Encore night' }),
  );
});

test('does not display a muted type', async () => {
  const { pushService, socket } = await renderSync({ mutedTypes: ['like'] });

  await socket.receive('notification:new', buildNotification());

  expect(pushService.displayMessage).not.toHaveBeenCalled();
});

test.each([endSession, expireSession])('unregisters after %p', async closeSession => {
  const { pushService } = await renderSync();

  act(closeSession);

  expect(pushService.unregister).toHaveBeenCalledTimes(1);
});
