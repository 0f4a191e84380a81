import { useWindowDimensions } from 'react-native';

const NARROW_LAYOUT_BREAKPOINT = 360;
const ENLARGED_TEXT_BREAKPOINT = 280;

/** The window's width divided by fontScale, since larger text has the effect of a smaller phone. */
function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a small phone, and on any phone with somewhat larger text. */
export function useIsLayoutNarrow(): boolean {
  return useScaledWidth() < NARROW_LAYOUT_BREAKPOINT;
}

/** True when the system's text size leaves no room for a picture beside the text. */
export function useIsTextEnlarged(): boolean {
  return useScaledWidth() < ENLARGED_TEXT_BREAKPOINT;
}
