import * as SecureStore from 'expo-secure-store';
import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

test('a token is stored for this device only', async () => {
  await tokenStorage.setItem('fanchant.session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('fanchant.session', 'token', {
    keychainAccessible: 'this-device-only',
  });
});
