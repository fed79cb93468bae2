import type { ReactElement } from 'react';
import { IoTimeOutline } from 'react-icons/io5';
import { useAuditLog } from '../../api/auditLog';
import type { Scope } from '../../api/scope';
import { LiveList } from '../ui/LiveList';
import { AuditRow } from './AuditRow';

export function AuditList({ scope }: { scope?: Scope }): ReactElement {
  const entries = useAuditLog(scope);

  return (
    <LiveList
      list={entries}
      layout="rows"
      emptyState={{
        icon: IoTimeOutline,
        title: 'No actions yet',
        message: 'Everything that a moderator does is recorded here.',
      }}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <AuditRow entry={entry} />}
    />
  );
}
