import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 360;

/** Returns true when a line holds little text: on a small phone, or with a large font. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_MIN_WIDTH;
}
