import { setTimeout as resolveAfter } from 'node:timers/promises';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildAppLink } from '../services/links';
import { RootStack } from './RootStack';
import { createLinkingOptions } from './linking';

const POST_ROUTES = [{ name: 'Main' }, { name: 'PostDetail', params: { postId: '7' } }];
const SLOW_START_MS = 300;

const navigationRef = createNavigationContainerRef();
const EmptyScreen = () => null;

async function launchApp(initialUrl) {
  Linking.getInitialURL.mockResolvedValueOnce(initialUrl);
  await renderAsync(
    <NavigationContainer ref={navigationRef} linking={createLinkingOptions()}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Main" component={EmptyScreen} />
        <RootStack.Screen name="PostDetail" component={EmptyScreen} />
      </RootStack.Navigator>
    </NavigationContainer>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

test('a shared link starts the app at its post, above the tabs', async () => {
  await launchApp(buildAppLink('posts/7'));

  expect(navigationRef.getRootState().routes).toMatchObject(POST_ROUTES);
});

test('the link of the fallback page opens the same post', async () => {
  await launchApp('fanchant://posts/7');

  expect(navigationRef.getRootState().routes).toMatchObject(POST_ROUTES);
});

test('a link is not lost when a slow phone reports it late', async () => {
  await launchApp(resolveAfter(SLOW_START_MS, buildAppLink('posts/7')));

  expect(navigationRef.getRootState().routes).toMatchObject(POST_ROUTES);
});

test('a shared link opens its post in the running app', async () => {
  await launchApp(null);
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  act(() => handleUrl({ url: buildAppLink('posts/7') }));

  expect(navigationRef.getRootState().routes).toMatchObject(POST_ROUTES);
});
