import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { MaxFontScaleContext } from './useFontScale';

/** The window width that two columns need at font scale 1. */
const COLUMNS_MIN_WIDTH = 300;

/**
 * Returns true at a font scale where text no longer fits into side-by-side columns, which comes
 * earlier on a small phone. It is false inside `CompactText`, where stacking has no room.
 */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = use(MaxFontScaleContext) <= COMPACT_MAX_FONT_SCALE;

  if (isCompact || fontScale <= 1) return false;
  return fontScale > COMPACT_MAX_FONT_SCALE || width / fontScale < COLUMNS_MIN_WIDTH;
}
