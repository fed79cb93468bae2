import { type Claim, claimSchema } from '@fresh-sheet/domain/claims/claim';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { flagSchema } from '@fresh-sheet/domain/moderation/flag';
import { type FlagGroup, groupFlags } from '@fresh-sheet/domain/moderation/flagGroups';
import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { limit, orderBy, where } from 'firebase/firestore';
import { useDocuments } from './useDocuments';
import type { LiveData } from './useSubscription';

/** A queue lists its oldest documents. Later ones enter as those are decided. */
const OLDEST_FIRST = [orderBy('createdAt'), limit(200)];

export function useFlagQueue(): LiveData<FlagGroup[]> {
  const flags = useDocuments(COLLECTIONS.contentFlags, flagSchema, OLDEST_FIRST);
  return { ...flags, data: flags.data && groupFlags(flags.data) };
}

export function useClaimQueue(): LiveData<Claim[]> {
  const constraints = [where('status', '==', 'verified'), ...OLDEST_FIRST];
  return useDocuments(COLLECTIONS.claims, claimSchema, constraints);
}

export function useNewRinkQueue(): LiveData<Rink[]> {
  const constraints = [where('status', '==', 'pending'), ...OLDEST_FIRST];
  return useDocuments(COLLECTIONS.rinks, rinkSchema, constraints);
}
