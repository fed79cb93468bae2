import type { ReactElement } from 'react';
import { IoCheckmarkDone } from 'react-icons/io5';
import { useClaimQueue } from '../api/queues';
import { ClaimCard } from '../components/claims/ClaimCard';
import { Page } from '../components/layout/Page';
import { LiveList } from '../components/ui/LiveList';

export function ClaimsPage(): ReactElement {
  const claims = useClaimQueue();

  return (
    <Page title="Claims" subtitle="People asking to manage a rink, oldest first.">
      <LiveList
        list={claims}
        emptyState={{
          icon: IoCheckmarkDone,
          title: 'No claims waiting',
          message: 'A claim shows up here once its e-mail is verified.',
        }}
        getKey={(claim) => claim.id}
        renderItem={(claim) => <ClaimCard claim={claim} />}
      />
    </Page>
  );
}
