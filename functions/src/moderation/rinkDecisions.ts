import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type {
  approveRinkContract,
  rejectRinkContract,
} from '@fresh-sheet/domain/moderation/moderatorContracts';
import { type RinkRequest, rinkRequestSchema } from '@fresh-sheet/domain/rinks/rinkRequest';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runAuditedAction } from './auditedAction';
import { buildApproval, buildRejection } from './decisionUpdates';
import { requireRink } from './requireRink';

async function requirePendingRequest(
  reference: DocumentReference,
  transaction: Transaction,
): Promise<RinkRequest> {
  const request = await readDocument(reference, rinkRequestSchema, transaction);
  if (request?.status === 'pending') return request;
  throw new RefusalError('already_handled', `rinkId "${reference.id}" has no pending request`);
}

export function approveRink(
  context: ServerContext,
  moderator: User,
  { rinkId }: CallableRequest<typeof approveRinkContract>,
): Promise<null> {
  const { db, clock } = context;
  const requestReference = db.collection(COLLECTIONS.rinkRequests).doc(rinkId);

  return runAuditedAction(context, moderator.id, async (transaction) => {
    const { userId } = await requirePendingRequest(requestReference, transaction);
    const rink = await requireRink(db, rinkId, transaction);
    const now = clock.now();

    // A moderator may have corrected the name since the request was made.
    transaction.update(requestReference, { ...buildApproval(now), rinkName: rink.name });
    transaction.update(db.collection(COLLECTIONS.rinks).doc(rinkId), {
      status: 'active',
      // The rink is now public. Only its request says who added it.
      createdBy: null,
      updatedAt: now,
    });
    return [{ action: 'rink_approved', userId, rink }];
  });
}

/** Deletes the rink. Its request stays, so that its creator can read the reason. */
export function rejectRink(
  context: ServerContext,
  moderator: User,
  { rinkId, reason }: CallableRequest<typeof rejectRinkContract>,
): Promise<null> {
  const { db, clock } = context;
  const requestReference = db.collection(COLLECTIONS.rinkRequests).doc(rinkId);

  return runAuditedAction(context, moderator.id, async (transaction) => {
    const { userId, rinkName } = await requirePendingRequest(requestReference, transaction);

    transaction.update(requestReference, buildRejection(reason, clock.now()));
    transaction.delete(db.collection(COLLECTIONS.rinks).doc(rinkId));
    return [{ action: 'rink_rejected', userId, rink: { id: rinkId, name: rinkName }, reason }];
  });
}
