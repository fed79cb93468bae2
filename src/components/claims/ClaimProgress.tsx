import type { Claim } from '@fresh-sheet/domain/claims/claim';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useNow } from '@/hooks/core/useNow';

const COMPLETED_ICON = <Icon name="checkmark-circle" size="lg" color="positive" />;

function DecisionRow({ claim, now }: { claim: Claim; now: number }): ReactElement {
  if (claim.decidedAt === null) {
    return (
      <ListRow
        leading={<Icon name="time" size="lg" color="link" />}
        label="Moderator review"
        description={
          claim.isContested
            ? 'The rink already has a manager, so this can take longer.'
            : 'In progress'
        }
      />
    );
  }

  const isApproved = claim.status === 'approved';
  return (
    <ListRow
      leading={isApproved ? COMPLETED_ICON : <Icon name="close-circle" size="lg" color="danger" />}
      label={isApproved ? 'Approved' : 'Not approved'}
      value={formatRelativeTime(claim.decidedAt, now)}
    />
  );
}

/** The three stages of a claim whose e-mail address is verified. */
export function ClaimProgress({ claim }: { claim: Claim }): ReactElement {
  const now = useNow();

  return (
    <RowGroup>
      <ListRow
        leading={COMPLETED_ICON}
        label="Claim sent"
        value={formatRelativeTime(claim.createdAt, now)}
      />
      <ListRow leading={COMPLETED_ICON} label="E-mail verified" description={claim.businessEmail} />
      <DecisionRow claim={claim} now={now} />
    </RowGroup>
  );
}
