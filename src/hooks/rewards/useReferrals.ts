import type { Referral } from '@fresh-sheet/domain/rewards/referral';
import { useCallback } from 'react';
import { type PagedQuery, usePagedLiveQuery } from '@/hooks/core/usePagedLiveQuery';
import { createReferralsSource } from '@/lib/api/rewards';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Follows the people who joined with the code of `uid`, newest first. */
export function useReferrals(uid: string): PagedQuery<Referral> {
  const { firebase } = useServices();
  return usePagedLiveQuery(
    useCallback((maxCount) => createReferralsSource(firebase, uid, maxCount), [firebase, uid]),
  );
}
