import type { AuditAction, AuditEntry } from '@fresh-sheet/domain/moderation/auditEntry';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import {
  IoBanOutline,
  IoCheckmark,
  IoClose,
  IoCreateOutline,
  IoEyeOffOutline,
  IoEyeOutline,
  IoFlagOutline,
  IoKeyOutline,
  IoLockOpenOutline,
  IoPersonRemoveOutline,
} from 'react-icons/io5';
import { RinkLink } from '../rinks/RinkLink';
import { RelativeTime } from '../ui/RelativeTime';
import { UserLink } from '../users/UserLink';

/** "{kind}" in a title stands for the kind of the entry's target. */
const ACTIONS: Record<AuditAction, { Icon: IconType; title: string }> = {
  claim_approved: { Icon: IoCheckmark, title: 'Approved claim' },
  claim_rejected: { Icon: IoClose, title: 'Rejected claim' },
  manager_removed: { Icon: IoPersonRemoveOutline, title: 'Removed manager' },
  rink_approved: { Icon: IoCheckmark, title: 'Approved new rink' },
  rink_rejected: { Icon: IoClose, title: 'Rejected new rink' },
  rink_edited: { Icon: IoCreateOutline, title: 'Edited rink' },
  rink_hidden: { Icon: IoEyeOffOutline, title: 'Hid rink' },
  rink_restored: { Icon: IoEyeOutline, title: 'Restored rink' },
  content_hidden: { Icon: IoEyeOffOutline, title: 'Hid {kind}' },
  content_restored: { Icon: IoEyeOutline, title: 'Restored {kind}' },
  flags_closed: { Icon: IoFlagOutline, title: 'Cleared flagged {kind}' },
  user_suspended: { Icon: IoBanOutline, title: 'Suspended user' },
  user_reinstated: { Icon: IoLockOpenOutline, title: 'Reinstated user' },
  moderator_granted: { Icon: IoKeyOutline, title: 'Added moderator' },
  moderator_revoked: { Icon: IoKeyOutline, title: 'Removed moderator' },
};

/** The rink fields whose names are not plain words. */
const FIELD_LABELS: Record<string, string> = {
  lat: 'pin',
  lng: 'pin',
  timeZone: 'time zone',
  hoursNote: 'note on hours',
};

function formatFieldNames(fieldNames: string[]): string {
  return [...new Set(fieldNames.map((name) => FIELD_LABELS[name] ?? name))].join(', ');
}

export function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { action, userId, rink, reason, fieldNames } = entry;
  const { Icon, title } = ACTIONS[action];
  const isByOperator = action === 'moderator_granted' || action === 'moderator_revoked';

  return (
    <div className="row audit-row">
      <Icon aria-hidden className="icon-tile" />
      <div className="row-text">
        <p>
          <strong>{title.replace('{kind}', entry.target?.kind ?? 'content')}</strong>
          {userId && (
            <>
              {' '}
              · <UserLink userId={userId} />
            </>
          )}
          {rink && <> · {action === 'rink_rejected' ? rink.name : <RinkLink rink={rink} />}</>}
        </p>
        {reason && <p className="user-text">“{reason}”</p>}
        {fieldNames.length > 0 && <p>Changed {formatFieldNames(fieldNames)}</p>}
        <p className="secondary-text">
          By {isByOperator ? 'the operator' : <UserLink userId={entry.moderatorId} />} ·{' '}
          <RelativeTime instant={entry.createdAt} />
        </p>
      </div>
    </div>
  );
}
