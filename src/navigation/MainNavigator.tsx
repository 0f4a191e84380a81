import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { useEffect } from 'react';
import { AccountDrawer } from '../components/account/AccountDrawer';
import { MainTabBar } from '../components/shell/MainTabBar';
import { BarVisibilityProvider } from '../context/BarVisibilityContext';
import { prefetchPinnedAnnouncements } from '../hooks/artists/usePinnedAnnouncements';
import { ArtistsScreen } from '../screens/artists/ArtistsScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useGuestStore } from '../stores/guestStore';
import { mediaColors } from '../theme';
import type { DrawerRoutes, TabRoutes } from '../types/navigation';

const Drawer = createDrawerNavigator<DrawerRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

function MainTabs() {
  useEffect(prefetchPinnedAnnouncements, []);

  return (
    <BarVisibilityProvider>
      <Tabs.Navigator
        tabBar={props => <MainTabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Discover" component={DiscoverScreen} />
        <Tabs.Screen name="Artists" component={ArtistsScreen} />
        <Tabs.Screen name="Community" component={CommunityScreen} />
      </Tabs.Navigator>
    </BarVisibilityProvider>
  );
}

/** The bottom of the stack. Onboarding takes its place at first, so a link opens above either. */
export function MainNavigator() {
  const hasCompletedOnboarding = useGuestStore(state => state.hasCompletedOnboarding);

  if (!hasCompletedOnboarding) return <OnboardingScreen />;
  return (
    <Drawer.Navigator
      drawerContent={props => <AccountDrawer {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'back',
        drawerStyle: { width: '78%' },
        overlayColor: mediaColors.scrim,
      }}
    >
      <Drawer.Screen name="Tabs" component={MainTabs} />
    </Drawer.Navigator>
  );
}
