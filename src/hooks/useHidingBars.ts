import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAreBarsHidden } from '../context/BarVisibilityContext';
import { useIsOnline } from './useIsOnline';

const MINIMUM_SCROLL_DISTANCE = 12;

/** Returns an onScroll handler that hides the bars on the way down and shows them on the way up. */
export function useBarScrollHandler(
  headerHeight: number,
): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const areBarsHidden = useAreBarsHidden();
  const previousOffset = useRef(0);
  const isOnline = useIsOnline();

  useFocusEffect(useCallback(() => areBarsHidden.set(false), [areBarsHidden]));
  // The header holds the offline banner, which explains the disabled controls.
  useEffect(() => {
    if (!isOnline) areBarsHidden.set(false);
  }, [isOnline, areBarsHidden]);

  return event => {
    const offset = event.nativeEvent.contentOffset.y;
    const distance = offset - previousOffset.current;
    const isBelowHeader = offset > headerHeight;
    if (isBelowHeader && Math.abs(distance) < MINIMUM_SCROLL_DISTANCE) return;
    previousOffset.current = offset;
    areBarsHidden.set(isBelowHeader && distance > 0);
  };
}

/** Returns the style that moves a bar by hiddenOffset while the bars are hidden. */
export function useHidingBarStyle(hiddenOffset: number) {
  const areBarsHidden = useAreBarsHidden();

  return useAnimatedStyle(() => {
    const timing = { duration: 250, easing: Easing.out(Easing.cubic) };
    return {
      transform: [{ translateY: withTiming(areBarsHidden.get() ? hiddenOffset : 0, timing) }],
    };
  });
}
