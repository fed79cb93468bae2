import { type Claim, claimSchema } from '@fresh-sheet/domain/claims/claim';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';
import { buildOwnerQuery } from './ownerQuery';

const MAX_CLAIM_COUNT = 200;

export function createClaimsSource(firebase: FirebaseClient, uid: string): LiveSource<Claim[]> {
  return createListSource(
    buildPrivateKey(uid, 'claims'),
    buildOwnerQuery(firebase, COLLECTIONS.claims, uid, MAX_CLAIM_COUNT),
    claimSchema,
  );
}
