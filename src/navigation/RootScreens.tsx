import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { useIsSheetOpen } from '../stores/sheetStore';
import { MainNavigator } from './MainNavigator';
import { RootStack } from './RootStack';
import { accountScreens } from './stacks/accountScreens';
import { artistScreens } from './stacks/artistScreens';
import { communityScreens } from './stacks/communityScreens';
import { discoverScreens } from './stacks/discoverScreens';
import { editorScreens } from './stacks/editorScreens';
import { homeScreens } from './stacks/homeScreens';
import { messageScreens } from './stacks/messageScreens';

/** The stack of every screen. Screen readers skip it while a sheet covers it. */
export function RootScreens() {
  const { dismissAll } = useBottomSheetModal();
  const isSheetOpen = useIsSheetOpen();

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isSheetOpen}
      importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
      style={styles.screens}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        // A sheet would cover the screen that a link, a notification or an expired session opens.
        screenListeners={{ blur: dismissAll }}
      >
        <RootStack.Screen name="Main" component={MainNavigator} />
        <RootStack.Screen name="Notifications" component={NotificationsScreen} />
        <RootStack.Screen name="Search" component={SearchScreen} />
        {accountScreens}
        {artistScreens}
        {communityScreens}
        {discoverScreens}
        {homeScreens}
        {messageScreens}
        {editorScreens}
      </RootStack.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
