import type { Listing } from '@fresh-sheet/domain/free-agency/listing';
import { BADGES } from '@fresh-sheet/domain/rewards/badge';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/core/useNow';
import { useBadges } from '@/hooks/rewards/useBadges';

interface MemberSectionProps {
  listing: Listing;
}

export function MemberSection({ listing }: MemberSectionProps): ReactElement {
  const now = useNow();
  const { data: badges = [] } = useBadges(listing.userId);
  const badgeNames = badges.map(({ code }) => BADGES[code].name);

  return (
    <Section title="On Fresh Sheet">
      <RowGroup>
        {badgeNames.length > 0 && <ListRow icon="ribbon-outline" label={badgeNames.join(', ')} />}
        <ListRow
          icon="refresh-outline"
          label={`Listing updated ${formatRelativeTime(listing.updatedAt, now)}`}
        />
      </RowGroup>
    </Section>
  );
}
