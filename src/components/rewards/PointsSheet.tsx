import { REWARDS, type RewardKind } from '@fresh-sheet/domain/rewards/points';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { RowContent, type RowContentProps } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';

const REWARD_ROWS: (RowContentProps & { kind: RewardKind })[] = [
  { kind: 'report', icon: 'snow-outline', label: 'File an ice report' },
  { kind: 'review', icon: 'star-outline', label: 'Review a rink' },
  {
    kind: 'referral',
    icon: 'gift-outline',
    label: 'Invite a friend',
    description: 'Once they post a report or review',
  },
];

interface PointsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function PointsSheet(sheetProps: PointsSheetProps): ReactElement {
  return (
    <Sheet title="How points work" {...sheetProps}>
      <RowGroup>
        {REWARD_ROWS.map(({ kind, ...rowProps }) => (
          <RowContent key={kind} {...rowProps}>
            <Tag label={`+${REWARDS[kind].points}`} variant="accent" />
          </RowContent>
        ))}
      </RowGroup>
      <AppText variant="secondary" color="foregroundMuted">
        Deleting a report or review takes its points back. Badges are yours to keep.
      </AppText>
    </Sheet>
  );
}
