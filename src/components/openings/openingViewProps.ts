import type { OpeningState } from '@fresh-sheet/domain/openings/openingState';
import type { ReactNode } from 'react';

/** `offers` holds every offer for the poster, and at most their own for a player. */
export interface OpeningViewProps extends OpeningState {
  offlineBanner: ReactNode;
  onRefresh: () => Promise<unknown>;
}
