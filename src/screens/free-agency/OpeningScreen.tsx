import type { Opening } from '@fresh-sheet/domain/openings/opening';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { OpeningFallback } from '@/components/openings/OpeningFallback';
import { OpeningLoader } from '@/components/openings/OpeningLoader';
import { PlayerView } from '@/components/openings/PlayerView';
import { PosterView } from '@/components/openings/PosterView';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useUid } from '@/hooks/auth/useUid';
import { useOpeningOffers } from '@/hooks/openings/useOpeningOffers';
import type { RootScreenProps } from '@/navigation/routeTypes';

interface OpeningContentProps {
  opening: Opening;
  openingQuery: UseQueryResult<Opening | null>;
}

function OpeningContent({ opening, openingQuery }: OpeningContentProps): ReactElement {
  const uid = useUid();
  const offersQuery = useOpeningOffers(opening);
  const OpeningView = opening.userId === uid ? PosterView : PlayerView;

  if (!offersQuery.data) return <OpeningFallback query={offersQuery} />;
  return (
    <OpeningView
      opening={opening}
      offers={offersQuery.data}
      offlineBanner={<OfflineBanner subject="details" query={openingQuery} />}
      onRefresh={() => Promise.all([openingQuery.refetch(), offersQuery.refetch()])}
    />
  );
}

export function OpeningScreen({ route }: RootScreenProps<'Opening'>): ReactElement {
  return (
    <OpeningLoader openingId={route.params.openingId}>
      {(opening, query) => (
        <OpeningContent key={opening.id} opening={opening} openingQuery={query} />
      )}
    </OpeningLoader>
  );
}
