import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { ListingSkeleton } from '@/components/free-agency/ListingSkeleton';
import { OwnListing } from '@/components/free-agency/OwnListing';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useListing } from '@/hooks/free-agency/useListing';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function MyListingScreen({ navigation }: RootScreenProps<'MyListing'>): ReactElement {
  const query = useListing();
  const listing = query.data;

  function renderContent(): ReactElement {
    if (listing) return <OwnListing listing={listing} query={query} />;
    if (listing === undefined) {
      return <QueryFallback query={query} skeleton={<ListingSkeleton />} />;
    }
    return (
      <EmptyState
        title="Want more ice time?"
        message="List yourself as a free agent, and we'll tell you when a team near you needs someone like you."
        action={{ label: 'List me', onPress: () => navigation.navigate('ListingForm') }}
      />
    );
  }

  return <FreeAgencyGate>{renderContent}</FreeAgencyGate>;
}
