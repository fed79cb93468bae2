import type { ReactElement } from 'react';
import { IoBanOutline, IoPersonOutline } from 'react-icons/io5';
import { Link, useParams } from 'react-router';
import { useUser } from '../api/users';
import { AuditList } from '../components/audit/AuditList';
import { ContentBrowser } from '../components/content/ContentBrowser';
import { Page } from '../components/layout/Page';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { Section } from '../components/ui/Section';
import { UnloadedState } from '../components/ui/UnloadedState';
import { formatActivity } from '../components/users/formatActivity';
import { SuspensionButton } from '../components/users/SuspensionButton';

export function UserPage(): ReactElement {
  const { id = '' } = useParams();
  const { data: user, hasError } = useUser(id);

  if (!user) {
    return (
      <Page title="User">
        {user === null ? (
          <EmptyState
            icon={IoPersonOutline}
            title="No such user"
            message="They may have deleted their account."
          >
            <Link to="/users">Search all users</Link>
          </EmptyState>
        ) : (
          <UnloadedState hasError={hasError} />
        )}
      </Page>
    );
  }

  return (
    <Page
      title={user.displayName}
      subtitle={formatActivity(user)}
      actions={<SuspensionButton user={user} />}
    >
      {user.status === 'suspended' && (
        <Notice icon={IoBanOutline}>
          This account is suspended. It can browse, but not post or contact anyone.
        </Notice>
      )}
      <Section title="Their posts">
        <ContentBrowser scope={{ kind: 'user', id }} />
      </Section>
      <Section title="Moderation history">
        <AuditList scope={{ kind: 'user', id }} />
      </Section>
    </Page>
  );
}
