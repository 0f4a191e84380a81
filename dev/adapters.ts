import { Platform } from 'react-native';
import type { Adapters, DeviceAdapters } from '../src/services/adapters';
import { testLoginProvider } from './TestLoginPicker';
import { PlainImageViewer } from './standIns/PlainImageViewer';
import { browserAdapters } from './standIns/browserAdapters';
import { fakePushService } from './standIns/fakePushService';

// The native libraries throw when a browser loads them.
const deviceAdapters: DeviceAdapters =
  Platform.OS === 'web'
    ? browserAdapters
    : require('../src/services/adapters/native/deviceAdapters').deviceAdapters;

export const devAdapters: Adapters = {
  ...deviceAdapters,
  ImageViewer: PlainImageViewer,
  pushService: fakePushService,
  signInProvider: testLoginProvider,
};
