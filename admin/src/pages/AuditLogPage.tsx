import type { ReactElement } from 'react';
import { AuditList } from '../components/audit/AuditList';
import { Page } from '../components/layout/Page';

export function AuditLogPage(): ReactElement {
  return (
    <Page title="Audit log" subtitle="Every moderator action, newest first.">
      <AuditList />
    </Page>
  );
}
