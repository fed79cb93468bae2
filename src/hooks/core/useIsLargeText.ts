import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';

/** Returns true at a font scale where text no longer fits into side-by-side columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
