import type { User } from '@fresh-sheet/domain/accounts/user';
import { type Claim, getClaimId } from '@fresh-sheet/domain/claims/claim';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { RinkRequest } from '@fresh-sheet/domain/rinks/rinkRequest';
import type { Firestore } from 'firebase-admin/firestore';
import { db as sharedDb } from './adminClient';
import { buildRink } from './builders';

function buildUndecidedRequest(rink: Rink, user: User): Omit<RinkRequest, 'status'> {
  return {
    rinkId: rink.id,
    rinkName: rink.name,
    userId: user.id,
    decidedAt: null,
    rejectionReason: null,
    createdAt: Date.now(),
  };
}

export async function createVerifiedClaim(
  rink: Rink,
  user: User,
  db: Firestore = sharedDb,
): Promise<Claim> {
  const claim: Claim = {
    ...buildUndecidedRequest(rink, user),
    id: getClaimId(rink.id, user.id),
    roleStatement: 'I run the front desk and the ice schedule.',
    businessEmail: 'office@arena.example',
    status: 'verified',
    isContested: false,
  };
  await db.collection(COLLECTIONS.claims).doc(claim.id).set(claim);
  return claim;
}

/** Writes a rink that awaits approval, and its request. */
export async function createPendingRink(
  creator: User,
  overrides: Partial<Rink> = {},
  db: Firestore = sharedDb,
): Promise<Rink> {
  const rink = buildRink({ status: 'pending', createdBy: creator.id, ...overrides });
  const request: RinkRequest = { ...buildUndecidedRequest(rink, creator), status: 'pending' };
  await db.collection(COLLECTIONS.rinkRequests).doc(rink.id).set(request);
  await db.collection(COLLECTIONS.rinks).doc(rink.id).set(rink);
  return rink;
}
