import { removeManagerContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ReactElement } from 'react';
import { IoPersonRemoveOutline, IoShieldCheckmarkOutline } from 'react-icons/io5';
import { useRinkManager } from '../../api/rinks';
import { useCallFunction } from '../../api/useCallFunction';
import { CardHeader } from '../ui/CardHeader';
import { ReasonButton } from '../ui/ReasonButton';
import { RelativeTime } from '../ui/RelativeTime';
import { Section } from '../ui/Section';
import { UserLink } from '../users/UserLink';

/** Renders nothing for an unclaimed rink. */
export function RinkManagerSection({ rink }: { rink: Rink }): ReactElement | null {
  const callFunction = useCallFunction();
  const { data: manager } = useRinkManager(rink.id);

  if (!manager) return null;

  const { rinkId, userId, createdAt } = manager;
  return (
    <Section title="Manager">
      <div className="card content-card">
        <CardHeader icon={IoShieldCheckmarkOutline} title={<UserLink userId={userId} />}>
          Approved <RelativeTime instant={createdAt} />
        </CardHeader>
        <ReasonButton
          key={userId}
          label="Remove manager"
          icon={IoPersonRemoveOutline}
          title={`Remove the manager of ${rink.name}?`}
          message="They lose access at once and read your reason. The rink keeps its details and schedule."
          successMessage="Manager removed. We've told them."
          onRun={(reason) => callFunction(removeManagerContract, { rinkId, userId, reason })}
        />
      </div>
    </Section>
  );
}
