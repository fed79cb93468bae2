import { toggleItem } from '@fresh-sheet/domain/lists/toggleItem';
import type { NotificationKind } from '@fresh-sheet/domain/notifications/notification';
import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUpdateUserSettings } from '@/hooks/auth/useUpdateUserSettings';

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
  const { mutate: saveSettings } = useUpdateUserSettings();

  return (
    <Section title={title}>
      <RowGroup>
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            label={KIND_LABELS[kind]}
            isOn={!disabledKinds.includes(kind)}
            onChange={() =>
              saveSettings({ disabledNotificationKinds: toggleItem(disabledKinds, kind) })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
