import type { RootRoutes } from '.';

// Types useNavigation() everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
