import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { ConfirmationDialog } from '../src/components/ui/ConfirmationDialog';
import { ToastHost } from '../src/components/ui/ToastHost';
import { AdaptersContext } from '../src/context/AdaptersContext';
import { BarVisibilityProvider } from '../src/context/BarVisibilityContext';
import { SocketContext } from '../src/context/SocketContext';
import { queryClient } from '../src/services/api/queryClient';
import { createFakeAdapters } from './fakeAdapters';
import { createFakeSocket } from './fakeSocket';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const recordUnhandledAction = jest.fn();

const EmptyScreen = () => null;

/** Returns the last route that the screen navigated to, else "Subject", or "Main" after back. */
export function getCurrentRoute() {
  return recordUnhandledAction.mock.lastCall?.[0].payload ?? navigationRef.getCurrentRoute();
}

export function ScreenHarness({ component, params, adapters, socket }) {
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <SocketContext value={socket}>
          <BarVisibilityProvider>
            <NavigationContainer
              ref={navigationRef}
              initialState={{ routes: [{ name: 'Main' }, { name: 'Subject', params }] }}
              onUnhandledAction={recordUnhandledAction}
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Main" component={EmptyScreen} />
                <Stack.Screen name="Subject" component={component} />
              </Stack.Navigator>
              <ConfirmationDialog />
              <ToastHost />
            </NavigationContainer>
          </BarVisibilityProvider>
        </SocketContext>
      </QueryClientProvider>
    </AdaptersContext>
  );
}

/** Renders component as the top screen of a stack, on stand-in adapters and a fake socket. */
export async function renderScreen(component, options = {}) {
  const adapters = { ...createFakeAdapters(), ...options.adapters };
  const socket = options.socket ?? createFakeSocket();
  await renderAsync(
    <ScreenHarness
      component={component}
      params={options.params}
      adapters={adapters}
      socket={socket}
    />,
  );
  return { adapters, socket };
}
