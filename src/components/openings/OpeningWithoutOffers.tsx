import type { ReactElement } from 'react';
import type { QueryFallbackProps } from '@/components/ui/QueryFallback';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { GameDetailsSection } from './GameDetailsSection';
import { OpeningHero } from './OpeningHero';
import type { OpeningViewProps } from './openingViewProps';

interface OpeningWithoutOffersProps extends Omit<OpeningViewProps, 'offers'> {
  isPoster: boolean;
  offersQuery: QueryFallbackProps['query'];
}

/** An opening whose offers failed to load. It has no actions, since each depends on the offers. */
export function OpeningWithoutOffers({
  opening,
  isPoster,
  offersQuery,
  offlineBanner,
  onRefresh,
}: OpeningWithoutOffersProps): ReactElement {
  return (
    <ScrollScreen onRefresh={onRefresh}>
      <ScreenHeader title={isPoster ? 'Your opening' : 'Bench opening'} />
      {offlineBanner}
      <OpeningHero opening={opening} viewer={isPoster ? 'poster' : 'other'} />
      <GameDetailsSection opening={opening} />
      <SectionFallback subject="offers to play" query={offersQuery} />
    </ScrollScreen>
  );
}
