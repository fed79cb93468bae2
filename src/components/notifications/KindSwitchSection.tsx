import type { NotificationKind } from '@fresh-sheet/domain/notifications/notification';
import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useKindSwitch } from '@/hooks/notifications/useKindSwitch';

const KIND_LABELS: Record<NotificationKind, string> = {
  ice_report: 'New ice reports',
  schedule_change: 'Schedule changes',
  event_reminder: 'Upcoming sessions',
  opening_match: 'Openings that fit my listing',
  opening_offer: 'Replies to my openings',
  game_update: 'Updates to my games',
  direct_message: 'Notes from players',
  listing_expiry: 'Listing about to expire',
  review_reply: 'Replies to my reviews',
  request_decision: 'Claims and added rinks',
  manager_review: 'New reviews',
  manager_favorite: 'New favorites',
};

interface KindSwitchRowProps {
  kind: NotificationKind;
  isStoredOn: boolean;
}

function KindSwitchRow({ kind, isStoredOn }: KindSwitchRowProps): ReactElement {
  const switchProps = useKindSwitch(kind, isStoredOn);
  return <SwitchRow label={KIND_LABELS[kind]} {...switchProps} />;
}

interface KindSwitchSectionProps {
  title: string;
  kinds: NotificationKind[];
  disabledKinds: NotificationKind[];
}

export function KindSwitchSection({
  title,
  kinds,
  disabledKinds,
}: KindSwitchSectionProps): ReactElement {
  return (
    <Section title={title}>
      <RowGroup>
        {kinds.map((kind) => (
          <KindSwitchRow key={kind} kind={kind} isStoredOn={!disabledKinds.includes(kind)} />
        ))}
      </RowGroup>
    </Section>
  );
}
