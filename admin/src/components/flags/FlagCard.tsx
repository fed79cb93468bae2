import { FLAG_REASON_LABELS, type Flag } from '@fresh-sheet/domain/moderation/flag';
import type { FlagGroup } from '@fresh-sheet/domain/moderation/flagGroups';
import { closeFlagsContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { ReactElement } from 'react';
import { IoCheckmark, IoFlag } from 'react-icons/io5';
import { useRink } from '../../api/rinks';
import { useCallFunction } from '../../api/useCallFunction';
import { useAllRinks } from '../../hooks/useAllRinks';
import { ContentSummary } from '../content/ContentSummary';
import { VisibilityButton } from '../content/VisibilityButton';
import { NearbyRinks } from '../rinks/NearbyRinks';
import { RinkActions } from '../rinks/RinkActions';
import { ActionButton } from '../ui/ActionButton';
import { RelativeTime } from '../ui/RelativeTime';
import { Tag } from '../ui/Tag';
import { UserLink } from '../users/UserLink';

function FlagRow({ flag, group }: { flag: Flag; group: FlagGroup }): ReactElement {
  const { title, text } = flag.content;
  const isEdited = title !== group.content.title || text !== group.content.text;

  return (
    <li className="flag-row">
      <IoFlag aria-hidden className="negative" />
      <div className="row-text">
        <p>
          <strong>{FLAG_REASON_LABELS[flag.reason]}</strong>{' '}
          <span className="secondary-text">
            from <UserLink userId={flag.reporterId} /> · <RelativeTime instant={flag.createdAt} />
          </span>
        </p>
        {flag.details && <p className="user-text">{flag.details}</p>}
        {isEdited && <p className="user-text">Edited by then to: {joinDetails(title, text)}</p>}
      </div>
    </li>
  );
}

function FlaggedRinkActions({ rinkId }: { rinkId: string }): ReactElement | null {
  const { data: rink } = useRink(rinkId);
  return rink ? <RinkActions rink={rink} /> : null;
}

function DuplicateCandidates({ rinkId }: { rinkId: string }): ReactElement | null {
  const { data: rink } = useRink(rinkId);
  const { data: rinksById } = useAllRinks();
  return rink && rinksById ? <NearbyRinks rink={rink} rinksById={rinksById} /> : null;
}

export function FlagCard({ group }: { group: FlagGroup }): ReactElement {
  const { content, flags } = group;
  const { kind, id } = content;
  const callFunction = useCallFunction();

  return (
    <article className="card">
      <ContentSummary
        content={content}
        accessory={<Tag tone="danger">{formatCount(flags.length, 'flag')}</Tag>}
      />
      <ul aria-label="Flags" className="rows">
        {flags.map((flag) => (
          <FlagRow key={flag.id} flag={flag} group={group} />
        ))}
      </ul>
      <div className="actions">
        {flags.some(({ reason }) => reason === 'duplicate') && <DuplicateCandidates rinkId={id} />}
        <ActionButton
          label={kind === 'rink' ? 'Mark as done' : 'Dismiss'}
          icon={IoCheckmark}
          successMessage="Cleared from the queue."
          onRun={() => callFunction(closeFlagsContract, { kind, id })}
        />
        {kind === 'rink' ? (
          <FlaggedRinkActions rinkId={id} />
        ) : (
          <VisibilityButton target={{ kind, id }} variant="danger" />
        )}
      </div>
    </article>
  );
}
