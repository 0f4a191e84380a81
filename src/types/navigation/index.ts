import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './accountRoutes';
import type { ArtistRoutes } from './artistRoutes';
import type { CommunityRoutes } from './communityRoutes';
import type { DiscoverRoutes } from './discoverRoutes';
import type { EditorRoutes } from './editorRoutes';
import type { HomeRoutes } from './homeRoutes';
import type { MessageRoutes } from './messageRoutes';

export type TabRoutes = {
  Home: undefined;
  Discover: undefined;
  Artists: undefined;
  Community: undefined;
};

export type DrawerRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

type ShellRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
  Notifications: undefined;
  Search: { initialText: string } | undefined;
};

export type RootRoutes = ShellRoutes &
  AccountRoutes &
  ArtistRoutes &
  CommunityRoutes &
  DiscoverRoutes &
  EditorRoutes &
  HomeRoutes &
  MessageRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
