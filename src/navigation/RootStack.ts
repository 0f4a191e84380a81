import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes } from '../types/navigation';

export const RootStack = createNativeStackNavigator<RootRoutes>();

/** Used instead of a native modal, which would cover sheets, dialogs and toasts on iOS. */
export const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;
