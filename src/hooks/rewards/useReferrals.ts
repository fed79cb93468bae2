import type { Referral } from '@fresh-sheet/domain/rewards/referral';
import { usePagedAccountQuery } from '@/hooks/auth/usePagedAccountQuery';
import type { PagedQuery } from '@/hooks/core/usePagedLiveQuery';
import { createReferralsSource } from '@/lib/api/rewards';

/** Follows the people who joined with the signed-in user's code, newest first. */
export function useReferrals(): PagedQuery<Referral> {
  return usePagedAccountQuery(createReferralsSource);
}
