import type { User } from '@fresh-sheet/domain/accounts/user';
import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { ListingForm } from '@/components/free-agency/ListingForm';
import { ListingSkeleton } from '@/components/free-agency/ListingSkeleton';
import { OwnListing } from '@/components/free-agency/OwnListing';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useListing } from '@/hooks/free-agency/useListing';
import { useOwnContactMethods } from '@/hooks/free-agency/useOwnContactMethods';

export function ListingFormScreen(): ReactElement {
  const listingQuery = useListing();
  const contactsQuery = useOwnContactMethods();
  const { data: listing } = listingQuery;
  const { data: contactMethods } = contactsQuery;
  const error = listingQuery.error ?? contactsQuery.error;

  function refetchQueries(): void {
    listingQuery.refetch();
    contactsQuery.refetch();
  }

  function renderContent(user: User): ReactElement {
    if (listing === undefined || contactMethods === undefined) {
      return (
        <QueryFallback query={{ error, refetch: refetchQueries }} skeleton={<ListingSkeleton />} />
      );
    }
    if (listing?.status === 'hidden') return <OwnListing listing={listing} query={listingQuery} />;
    return <ListingForm user={user} listing={listing} contactMethods={contactMethods} />;
  }

  return <FreeAgencyGate>{renderContent}</FreeAgencyGate>;
}
