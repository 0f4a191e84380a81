import { createContext, type PropsWithChildren, use } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

const BarVisibilityContext = createContext<SharedValue<boolean> | null>(null);

export function BarVisibilityProvider({ children }: PropsWithChildren) {
  const areBarsHidden = useSharedValue(false);
  return <BarVisibilityContext value={areBarsHidden}>{children}</BarVisibilityContext>;
}

/** Whether scrolling has hidden the header and the tab bar. */
export function useAreBarsHidden(): SharedValue<boolean> {
  const areBarsHidden = use(BarVisibilityContext);
  if (!areBarsHidden) throw new Error('useAreBarsHidden was called outside BarVisibilityProvider');
  return areBarsHidden;
}
