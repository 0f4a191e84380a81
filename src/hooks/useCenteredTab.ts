import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../theme';

/** Scrolls a row of tabs, which starts at the screen's margin, so that selectedValue is centred. */
export function useCenteredTab(selectedValue: string) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [centerByValue, setCenterByValue] = useState<Record<string, number>>({});
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollOffset = Math.max((centerByValue[selectedValue] ?? 0) + spacing.lg - width / 2, 0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  function recordTabLayout(value: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
    setCenterByValue(centers => ({ ...centers, [value]: layout.x + layout.width / 2 }));
  }

  return { scrollViewRef, recordTabLayout };
}
