import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { pollingClient } from '../../push/useFakePushes';
import { stackAddress } from '../previewSettings';
import { readMailedCodes } from '../testSignIn';

export function LatestCode(): ReactElement {
  const codesQuery = useQuery({ queryKey: ['codes'], queryFn: readMailedCodes }, pollingClient);
  const latestCode = codesQuery.data?.[0];

  return (
    <section aria-label="Latest e-mailed code">
      <h2>
        Latest e-mailed code
        <a href={stackAddress.mailInboxUrl} target="_blank" rel="noreferrer">
          Open inbox
        </a>
      </h2>
      {latestCode ? (
        <p>
          <output>{latestCode.code}</output> {latestCode.email}
        </p>
      ) : (
        <p>None yet. Sign in with any address in the app.</p>
      )}
    </section>
  );
}
