import type { Opening } from '@fresh-sheet/domain/openings/opening';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { OpeningFallback } from '@/components/openings/OpeningFallback';
import { OpeningLoader } from '@/components/openings/OpeningLoader';
import { OpeningWithoutOffers } from '@/components/openings/OpeningWithoutOffers';
import { PlayerView } from '@/components/openings/PlayerView';
import { PosterView } from '@/components/openings/PosterView';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useUid } from '@/hooks/auth/useUid';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { useOpeningOffers } from '@/hooks/openings/useOpeningOffers';
import type { RootScreenProps } from '@/navigation/routeTypes';

interface OpeningContentProps {
  opening: Opening;
  openingQuery: UseQueryResult<Opening | null>;
}

function OpeningContent({ opening, openingQuery }: OpeningContentProps): ReactElement {
  const isPoster = opening.userId === useUid();
  const isPosterBlocked = useBlockedUserIds().has(opening.userId);
  const offersQuery = useOpeningOffers(opening);
  const OpeningView = isPoster ? PosterView : PlayerView;
  const viewProps = {
    opening,
    offlineBanner: <OfflineBanner subject="details" query={openingQuery} />,
    onRefresh: (): Promise<unknown> => Promise.all([openingQuery.refetch(), offersQuery.refetch()]),
  };

  if (offersQuery.data) return <OpeningView {...viewProps} offers={offersQuery.data} />;
  if (!offersQuery.error || isPosterBlocked) return <OpeningFallback query={offersQuery} />;
  return <OpeningWithoutOffers {...viewProps} isPoster={isPoster} offersQuery={offersQuery} />;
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
