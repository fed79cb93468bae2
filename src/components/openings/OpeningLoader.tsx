import type { Opening } from '@fresh-sheet/domain/openings/opening';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useBrowseOpenings } from '@/hooks/openings/useBrowseOpenings';
import { useOpening } from '@/hooks/openings/useOpening';
import { OpeningFallback } from './OpeningFallback';

interface OpeningLoaderProps {
  openingId: string;
  children: (opening: Opening, query: UseQueryResult<Opening | null>) => ReactElement;
}

function SignedInOpeningLoader({ openingId, children }: OpeningLoaderProps): ReactElement {
  const query = useOpening(openingId);
  const browseAction = useBrowseOpenings();

  if (query.data) return children(query.data, query);
  if (query.data === undefined) return <OpeningFallback query={query} />;
  return (
    <ScrollScreen onRefresh={query.refetch}>
      <ScreenHeader title="Bench opening" />
      <EmptyState
        title="This opening is gone"
        message="It was taken down. Other teams may still need a player."
        action={browseAction}
      />
    </ScrollScreen>
  );
}

/** Renders `children` once the opening has loaded, and every other state until then. */
export function OpeningLoader(props: OpeningLoaderProps): ReactElement {
  return <FreeAgencyGate>{() => <SignedInOpeningLoader {...props} />}</FreeAgencyGate>;
}
