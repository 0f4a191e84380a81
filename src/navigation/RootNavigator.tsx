import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useState } from 'react';
import { AccountSync } from '../components/account/AccountSync';
import { PostOptionsSheet } from '../components/community/PostOptionsSheet';
import { PostUploadSync } from '../components/community/PostUploadSync';
import { EngagementSheets } from '../components/engagement/EngagementSheets';
import { ReminderSync } from '../components/events/ReminderSync';
import { MuteSourceSheet } from '../components/feedControls/MuteSourceSheet';
import { MessageSync } from '../components/messages/MessageSync';
import { NotificationSync } from '../components/notifications/NotificationSync';
import { BrandedImageSheet } from '../components/shareCards/BrandedImageSheet';
import { ConfirmationDialog } from '../components/ui/ConfirmationDialog';
import { ToastHost } from '../components/ui/ToastHost';
import { useTheme } from '../context/ThemeContext';
import { useActivityTracking } from '../hooks/home/useActivityTracking';
import type { Theme } from '../theme';
import { RootScreens } from './RootScreens';
import { createLinkingOptions } from './linking';

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...colors, card: colors.surface, notification: colors.danger },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const [linking] = useState(createLinkingOptions);
  useActivityTracking();

  return (
    <NavigationContainer linking={linking} theme={buildNavigationTheme(theme)}>
      <BottomSheetModalProvider>
        <RootScreens />
        <EngagementSheets />
        <MuteSourceSheet />
        <PostOptionsSheet />
        <BrandedImageSheet />
        <AccountSync />
        <MessageSync />
        <NotificationSync />
        <PostUploadSync />
        <ReminderSync />
      </BottomSheetModalProvider>
      <ConfirmationDialog />
      <ToastHost />
    </NavigationContainer>
  );
}
