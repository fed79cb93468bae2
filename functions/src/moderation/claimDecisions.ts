import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { type Claim, claimSchema } from '@fresh-sheet/domain/claims/claim';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { RinkManager } from '@fresh-sheet/domain/managers/rinkManager';
import type { AuditDetails } from '@fresh-sheet/domain/moderation/auditEntry';
import type {
  approveClaimContract,
  rejectClaimContract,
  removeManagerContract,
} from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getManagerUid, requireActiveRink } from '../core/authorization';
import { readUser } from '../core/documentReaders';
import { readDocuments } from '../core/documents';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runAuditedAction } from './auditedAction';
import { buildApproval, buildRejection } from './decisionUpdates';
import { requireRink } from './requireRink';

const TRANSFER_REASON = 'A moderator transferred this rink to a new manager.';

/** Reads the claims on `rinkId` that await a decision, and that of its manager. */
function readCurrentClaims(
  db: Firestore,
  transaction: Transaction,
  rinkId: string,
): Promise<Claim[]> {
  const query = db
    .collection(COLLECTIONS.claims)
    .where('rinkId', '==', rinkId)
    .where('status', 'in', ['verified', 'approved']);
  return readDocuments(query, claimSchema, transaction);
}

function requireVerifiedClaim(claims: Claim[], userId: string): Claim {
  const claim = claims.find((candidate) => candidate.userId === userId);
  if (claim?.status === 'verified') return claim;
  throw new RefusalError('already_handled', `userId "${userId}" has no verified claim on the rink`);
}

async function requireExpectedManager(
  db: Firestore,
  transaction: Transaction,
  rinkId: string,
  expectedManagerId: string | null,
): Promise<void> {
  if ((await getManagerUid(db, rinkId, transaction)) === expectedManagerId) return;
  const message = `the manager of rinkId "${rinkId}" is not ${expectedManagerId}`;
  throw new RefusalError('manager_changed', message);
}

interface ManagerChange {
  rinkId: string;
  /** Null leaves the rink unclaimed. */
  newManagerId: string | null;
  /** Shown to the former manager, on their claim. */
  removalReason: string;
}

function buildClaimUpdate(claim: Claim, change: ManagerChange, now: number): Partial<Claim> {
  if (claim.userId === change.newManagerId) return buildApproval(now);
  if (claim.status === 'approved') return buildRejection(change.removalReason, now);
  return { isContested: change.newManagerId !== null };
}

function writeManagerChange(
  { db, clock }: ServerContext,
  transaction: Transaction,
  claims: Claim[],
  change: ManagerChange,
): void {
  const { rinkId, newManagerId } = change;
  const now = clock.now();
  const managerReference = db.collection(COLLECTIONS.managers).doc(rinkId);

  if (newManagerId) {
    const manager: RinkManager = { rinkId, userId: newManagerId, createdAt: now };
    transaction.set(managerReference, manager);
  } else {
    transaction.delete(managerReference);
  }
  const hasManager = newManagerId !== null;
  transaction.update(db.collection(COLLECTIONS.rinks).doc(rinkId), { hasManager });
  for (const claim of claims) {
    const claimReference = db.collection(COLLECTIONS.claims).doc(claim.id);
    transaction.update(claimReference, buildClaimUpdate(claim, change, now));
  }
}

/** Makes the claimant the rink's manager, in place of `expectedManagerId` if there is one. */
export function approveClaim(
  context: ServerContext,
  moderator: User,
  { rinkId, userId, expectedManagerId }: CallableRequest<typeof approveClaimContract>,
): Promise<null> {
  const { db } = context;
  return runAuditedAction(context, moderator.id, async (transaction) => {
    const rink = await requireActiveRink(db, rinkId, transaction);
    const claims = await readCurrentClaims(db, transaction, rinkId);
    requireVerifiedClaim(claims, userId);
    await requireExpectedManager(db, transaction, rinkId, expectedManagerId);
    const claimant = await readUser(db, userId, transaction);
    if (claimant?.status !== 'active') {
      throw new RefusalError('claimant_not_active', `userId "${userId}" is not active`);
    }

    const change = { rinkId, newManagerId: userId, removalReason: TRANSFER_REASON };
    writeManagerChange(context, transaction, claims, change);

    const approval: AuditDetails = { action: 'claim_approved', userId, rink };
    if (!expectedManagerId) return [approval];
    return [
      approval,
      { action: 'manager_removed', userId: expectedManagerId, rink, reason: TRANSFER_REASON },
    ];
  });
}

export function rejectClaim(
  context: ServerContext,
  moderator: User,
  { rinkId, userId, reason }: CallableRequest<typeof rejectClaimContract>,
): Promise<null> {
  const { db, clock } = context;
  return runAuditedAction(context, moderator.id, async (transaction) => {
    const claim = requireVerifiedClaim(await readCurrentClaims(db, transaction, rinkId), userId);
    const reference = db.collection(COLLECTIONS.claims).doc(claim.id);
    transaction.update(reference, buildRejection(reason, clock.now()));
    return [
      { action: 'claim_rejected', userId, rink: { id: rinkId, name: claim.rinkName }, reason },
    ];
  });
}

/** The rink keeps its details, photos and schedule. */
export function removeManager(
  context: ServerContext,
  moderator: User,
  { rinkId, userId, reason }: CallableRequest<typeof removeManagerContract>,
): Promise<null> {
  const { db } = context;
  return runAuditedAction(context, moderator.id, async (transaction) => {
    const rink = await requireRink(db, rinkId, transaction);
    await requireExpectedManager(db, transaction, rinkId, userId);
    const claims = await readCurrentClaims(db, transaction, rinkId);

    const change = { rinkId, newManagerId: null, removalReason: reason };
    writeManagerChange(context, transaction, claims, change);
    return [{ action: 'manager_removed', userId, rink, reason }];
  });
}
