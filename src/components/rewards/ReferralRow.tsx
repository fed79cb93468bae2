import { REWARDS } from '@fresh-sheet/domain/rewards/points';
import type { Referral } from '@fresh-sheet/domain/rewards/referral';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Tag } from '@/components/ui/Tag';
import { useNow } from '@/hooks/core/useNow';

interface ReferralRowProps {
  referral: Referral;
}

export function ReferralRow({ referral }: ReferralRowProps): ReactElement {
  const now = useNow();

  return (
    <RowGroup>
      <RowContent
        leading={<Avatar name={referral.refereeName} size="small" />}
        label={referral.refereeName}
        description={`Joined ${formatRelativeTime(referral.createdAt, now)}`}
        trailing={
          referral.status === 'rewarded' ? (
            <Tag label={`+${REWARDS.referral.points} points`} variant="accent" />
          ) : (
            <Tag label="No post yet" />
          )
        }
      />
    </RowGroup>
  );
}
