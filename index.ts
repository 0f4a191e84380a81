import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { ImageViewer } from './src/services/adapters/native/ImageViewer';
import { deviceAdapters } from './src/services/adapters/native/deviceAdapters';
import { pushService } from './src/services/adapters/native/pushService';
import { signInProvider } from './src/services/adapters/native/signInProvider';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
}

registerRootComponent(
  createApp(apiUrl, { ...deviceAdapters, ImageViewer, pushService, signInProvider }),
);
