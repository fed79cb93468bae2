import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/typography';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns the user's font scale, up to the limit that applies to the calling component. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}
