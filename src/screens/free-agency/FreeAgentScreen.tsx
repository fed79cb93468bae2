import type { User } from '@fresh-sheet/domain/accounts/user';
import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { FreeAgentProfile } from '@/components/free-agency/FreeAgentProfile';
import { ListingSkeleton } from '@/components/free-agency/ListingSkeleton';
import { OwnListing } from '@/components/free-agency/OwnListing';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useListing } from '@/hooks/free-agency/useListing';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function FreeAgentScreen({ navigation, route }: RootScreenProps<'FreeAgent'>): ReactElement {
  const query = useListing(route.params.userId);
  const listing = query.data;

  function renderContent(user: User): ReactElement {
    if (listing === undefined) {
      return <QueryFallback query={query} skeleton={<ListingSkeleton />} />;
    }
    if (listing === null) {
      return (
        <EmptyState
          icon="person-outline"
          title="Not on the board"
          message="This player isn't looking for games."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    if (listing.userId === user.id) return <OwnListing listing={listing} query={query} />;
    return <FreeAgentProfile listing={listing} query={query} />;
  }

  return <FreeAgencyGate>{renderContent}</FreeAgencyGate>;
}
