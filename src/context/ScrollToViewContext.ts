import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the surrounding ScreenScrollView to one of its descendants. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);
