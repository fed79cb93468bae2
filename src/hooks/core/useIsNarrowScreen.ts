import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const REGULAR_MIN_WIDTH = 360;

/** Returns true when a line holds little text: on a small phone, or with a large font. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width / useFontScale() < REGULAR_MIN_WIDTH;
}
