import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext } from './context/AdaptersContext';
import { QueryProvider } from './context/QueryProvider';
import { SocketProvider } from './context/SocketContext';
import { AppThemeProvider } from './context/ThemeContext';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/RecoveryScreen';
import type { Adapters } from './services/adapters';
import { configureApiClient } from './services/api/apiClient';
import { expireSession, restoreSession, useSessionStore } from './stores/sessionStore';
import { waitForStoredState } from './stores/storedState';
import { fontSources } from './theme';

/** Builds the root component. The entry points pass in everything that differs between them. */
export function createApp(apiUrl: string, adapters: Adapters): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  configureApiClient({
    apiUrl,
    getToken: () => useSessionStore.getState().session?.token,
    onUnauthenticated: expireSession,
  });
  const restoration = Promise.all([restoreSession(adapters.tokenStorage), waitForStoredState()]);

  return function App() {
    const [areFontsLoaded, fontError] = useFonts(fontSources);
    const [isRestored, setIsRestored] = useState(false);
    const isReady = isRestored && (areFontsLoaded || fontError !== null);

    useEffect(() => {
      void restoration.then(() => setIsRestored(true));
    }, []);

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AdaptersContext value={adapters}>
              <AppThemeProvider>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  <QueryProvider>
                    <SocketProvider>
                      <RootNavigator />
                    </SocketProvider>
                  </QueryProvider>
                </ErrorBoundary>
              </AppThemeProvider>
            </AdaptersContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
