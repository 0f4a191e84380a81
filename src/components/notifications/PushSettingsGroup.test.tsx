import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { PushSettingsGroup } from './PushSettingsGroup';

function findLikesSwitch(isOn) {
  return screen.findByRole('switch', { name: 'Likes', checked: isOn });
}

beforeEach(() => {
  signInAsFan();
  apiMock.onGet('/me/push-settings').reply(200, { mutedTypes: ['like'] });
});

test('stores a changed toggle', async () => {
  apiMock.onPut('/me/push-settings/like').reply(204);
  await renderScreen(PushSettingsGroup);

  fireEvent(await findLikesSwitch(false), 'valueChange', true);

  await waitFor(() => expect(apiMock.history.put[0]?.data).toBe('{"isEnabled":true}'));
});

test('restores a toggle after a failure', async () => {
  apiMock.onPut('/me/push-settings/like').networkError();
  await renderScreen(PushSettingsGroup);

  fireEvent(await findLikesSwitch(false), 'valueChange', true);

  await screen.findByText('Check your connection and try again.');
  expect(await findLikesSwitch(false)).toBeOnTheScreen();
});

test('points to the system settings when permission is denied', async () => {
  const pushService = { isPermissionDenied: async () => true };

  await renderScreen(PushSettingsGroup, { adapters: { pushService } });

  expect(await screen.findByText('Allow notifications in Settings')).toBeOnTheScreen();
});
