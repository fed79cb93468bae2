import type { Claim } from '@fresh-sheet/domain/claims/claim';
import { rejectClaimContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { ReactElement } from 'react';
import { IoShieldCheckmarkOutline, IoSwapHorizontal } from 'react-icons/io5';
import { useRink, useRinkManager } from '../../api/rinks';
import { useCallFunction } from '../../api/useCallFunction';
import { RinkContactFacts } from '../rinks/RinkContactFacts';
import { RinkLink } from '../rinks/RinkLink';
import { CardHeader } from '../ui/CardHeader';
import { Fact } from '../ui/Fact';
import { Notice } from '../ui/Notice';
import { ReasonButton } from '../ui/ReasonButton';
import { RelativeTime } from '../ui/RelativeTime';
import { Tag } from '../ui/Tag';
import { UserLink } from '../users/UserLink';
import { ApproveClaimButton } from './ApproveClaimButton';
import { DomainCheck } from './DomainCheck';

export function ClaimCard({ claim }: { claim: Claim }): ReactElement {
  const { rinkId, rinkName, userId } = claim;
  const callFunction = useCallFunction();
  const { data: rink } = useRink(rinkId);
  const { data: manager } = useRinkManager(rinkId);

  return (
    <article className="card">
      <CardHeader
        icon={IoShieldCheckmarkOutline}
        title={<RinkLink rink={rink ?? { id: rinkId, name: rinkName }} />}
        accessory={manager && <Tag tone="notice">Contested</Tag>}
      >
        Claimed by <UserLink userId={userId} /> · <RelativeTime instant={claim.createdAt} />
      </CardHeader>
      <p className="user-text">{claim.roleStatement}</p>
      <dl className="facts">
        <Fact label="Verified e-mail">{claim.businessEmail}</Fact>
        {rink && <RinkContactFacts rink={rink} />}
      </dl>
      {manager && (
        <Notice icon={IoSwapHorizontal}>
          This rink is managed by <UserLink userId={manager.userId} />. Approving transfers it.
        </Notice>
      )}
      <div className="actions">
        {rink && <DomainCheck email={claim.businessEmail} website={rink.website} />}
        <ReasonButton
          label="Reject"
          title={`Reject this claim on ${rinkName}?`}
          message="The claimant reads your reason, and can claim again."
          successMessage="Claim rejected. We've told the claimant."
          onRun={(reason) => callFunction(rejectClaimContract, { rinkId, userId, reason })}
        />
        {manager !== undefined && (
          <ApproveClaimButton claim={claim} managerId={manager?.userId ?? null} />
        )}
      </div>
    </article>
  );
}
