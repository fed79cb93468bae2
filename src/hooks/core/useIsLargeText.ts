import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useFontScale } from './useFontScale';

/** Returns true at a font scale where text no longer fits into side-by-side columns. */
export function useIsLargeText(): boolean {
  return useFontScale() > COMPACT_MAX_FONT_SCALE;
}
