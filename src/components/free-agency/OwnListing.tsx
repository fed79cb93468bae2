import { buildContactLink } from '@fresh-sheet/domain/free-agency/contactLink';
import type { Listing } from '@fresh-sheet/domain/free-agency/listing';
import { getListingState } from '@fresh-sheet/domain/free-agency/listingState';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/core/useNow';
import { useListingActions } from '@/hooks/free-agency/useListingActions';
import { useOwnContactMethods } from '@/hooks/free-agency/useOwnContactMethods';
import { CONTACT_KIND_LABELS } from './contactKindLabels';
import { ListingProfile } from './ListingProfile';
import { ListingStateBanner } from './ListingStateBanner';

function OwnContactMethodsSection(): ReactElement | null {
  const { data: contactMethods } = useOwnContactMethods();
  if (!contactMethods) return null;

  return (
    <Section title="How teams reach you">
      <RowGroup>
        {contactMethods.kinds.map((kind) => (
          <ListRow
            key={kind}
            {...CONTACT_KIND_LABELS[kind]}
            description={
              kind === 'note' ? 'In the app' : buildContactLink(contactMethods, kind)?.text
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface OwnListingProps {
  listing: Listing;
  query: UseQueryResult<unknown>;
}

export function OwnListing({ listing, query }: OwnListingProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { renewListing, resumeListing, pauseListing, removeListing, isPending } = useListingActions(
    listing.userId,
  );
  const state = getListingState(listing, now);
  const canChange = state !== 'hidden';

  function renderStateButton(): ReactElement {
    if (state === 'active') {
      return (
        <Button
          variant="secondary"
          icon="pause-outline"
          label="Pause"
          aria-label="Pause listing"
          isLoading={isPending}
          onPress={pauseListing}
        />
      );
    }
    if (state === 'paused') {
      return (
        <Button icon="play-outline" label="Resume" isLoading={isPending} onPress={resumeListing} />
      );
    }
    return (
      <Button icon="refresh-outline" label="Renew" isLoading={isPending} onPress={renewListing} />
    );
  }

  const actionBar = (
    <ActionBar>
      <Button
        variant="secondary"
        icon="create-outline"
        label="Edit"
        onPress={() => navigation.navigate('ListingForm')}
      />
      {renderStateButton()}
    </ActionBar>
  );

  return (
    <ScrollScreen onRefresh={query.refetch} footer={canChange && actionBar}>
      <OfflineBanner subject="your listing" query={query} />
      <ListingStateBanner listing={listing} />
      <ListingProfile listing={listing} />
      <OwnContactMethodsSection />
      {canChange && (
        <RowGroup>
          {state === 'active' && (
            <ListRow
              icon="refresh-outline"
              label="Renew listing"
              trailingIcon={null}
              onPress={renewListing}
            />
          )}
          {state === 'expiring' && (
            <ListRow
              icon="pause-circle-outline"
              label="Pause listing"
              description="Leave the board and keep your details."
              trailingIcon={null}
              onPress={pauseListing}
            />
          )}
          <ListRow
            icon="trash-outline"
            label="Remove listing"
            isDestructive
            trailingIcon={null}
            onPress={removeListing}
          />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
