import { useWindowDimensions } from 'react-native';

/** The least window width, divided by fontScale, that fits a headline beside a thumbnail. */
const MINIMUM_SCALED_WIDTH = 280;

/** True when the system's text size leaves no room for a picture beside the text. */
export function useIsTextEnlarged(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MINIMUM_SCALED_WIDTH;
}
