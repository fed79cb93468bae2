import type { PropsWithChildren, ReactElement } from 'react';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { MaxFontScaleContext } from '@/hooks/core/useFontScale';

/** Limits the font scale of content that cannot scroll and would otherwise cover the screen. */
export function CompactText({ children }: PropsWithChildren): ReactElement {
  return <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
