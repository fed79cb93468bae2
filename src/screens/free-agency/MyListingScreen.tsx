import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { ListingFallback } from '@/components/free-agency/ListingFallback';
import { OwnListing } from '@/components/free-agency/OwnListing';
import { EmptyState } from '@/components/ui/EmptyState';
import { useListing } from '@/hooks/free-agency/useListing';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function MyListingScreen({ navigation }: RootScreenProps<'MyListing'>): ReactElement {
  const query = useListing();

  function renderContent(): ReactElement {
    if (query.data) return <OwnListing listing={query.data} query={query} />;
    if (query.data === undefined)
      return <ListingFallback error={query.error} onRetry={query.refetch} />;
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
