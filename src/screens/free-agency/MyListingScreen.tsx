import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { ListingFallback } from '@/components/free-agency/ListingFallback';
import { OwnListing } from '@/components/free-agency/OwnListing';
import { EmptyState } from '@/components/ui/EmptyState';
import { useListing } from '@/hooks/free-agency/useListing';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function MyListingScreen({ navigation }: RootScreenProps<'MyListing'>): ReactElement {
  const query = useListing();
  const { data: listing, error, refetch } = query;

  function renderContent(): ReactElement {
    if (listing) return <OwnListing listing={listing} query={query} />;
    if (listing === undefined) return <ListingFallback error={error} onRetry={refetch} />;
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
