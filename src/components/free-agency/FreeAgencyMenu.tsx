import {
  getListingState,
  LISTING_STATE_LABELS,
} from '@fresh-sheet/domain/free-agency/listingState';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/core/useNow';
import { useListing } from '@/hooks/free-agency/useListing';

/** The Free Agency rows of the Profile tab. */
export function FreeAgencyMenu(): ReactElement {
  const { navigate } = useNavigation();
  const now = useNow();
  const { data: listing } = useListing();

  return (
    <Section title="Games and players">
      <RowGroup>
        <ListRow
          icon="id-card-outline"
          label="My listing"
          value={listing ? LISTING_STATE_LABELS[getListingState(listing, now)] : undefined}
          onPress={() => navigate('MyListing')}
        />
        <ListRow
          icon="megaphone-outline"
          label="My openings"
          onPress={() => navigate('MyOpenings')}
        />
        <ListRow icon="calendar-outline" label="My games" onPress={() => navigate('MyGames')} />
        <ListRow
          icon="paper-plane-outline"
          label="Notes"
          onPress={() => navigate('Conversations')}
        />
      </RowGroup>
    </Section>
  );
}
