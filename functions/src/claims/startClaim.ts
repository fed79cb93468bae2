import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { type Claim, claimSchema, getClaimId } from '@fresh-sheet/domain/claims/claim';
import type { startClaimContract } from '@fresh-sheet/domain/claims/claimContracts';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getManagerUid, requireActiveRink } from '../core/authorization';
import { readDocument } from '../core/documents';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runUserTransaction } from '../core/userTransaction';
import { issueEmailCode } from '../email-codes/issueEmailCode';

async function requireClaimable(
  db: Firestore,
  { id, rinkId, userId }: Claim,
  transaction?: Transaction,
): Promise<void> {
  if ((await getManagerUid(db, rinkId, transaction)) === userId) {
    throw new RefusalError('already_manager', `uid "${userId}" manages rinkId "${rinkId}"`);
  }
  const reference = db.collection(COLLECTIONS.claims).doc(id);
  const storedClaim = await readDocument(reference, claimSchema, transaction);
  if (storedClaim?.status === 'verified') {
    throw new RefusalError('claim_in_review', `claim "${id}" has status "verified"`);
  }
}

export async function startClaim(
  context: ServerContext,
  user: User,
  request: CallableRequest<typeof startClaimContract>,
): Promise<Claim> {
  const { db, clock } = context;
  const rink = await requireActiveRink(db, request.rinkId);
  const claim: Claim = {
    ...request,
    id: getClaimId(rink.id, user.id),
    rinkName: rink.name,
    userId: user.id,
    status: 'code_sent',
    isContested: rink.hasManager,
    decidedAt: null,
    rejectionReason: null,
    createdAt: clock.now(),
  };

  await requireClaimable(db, claim);
  await issueEmailCode(
    context,
    { purpose: 'claim', email: claim.businessEmail, scopeId: claim.id },
    { requesterId: user.id, rinkName: rink.name },
  );

  // While the e-mail was being sent, an earlier code may have been verified.
  await runUserTransaction(db, user.id, async (transaction) => {
    await requireClaimable(db, claim, transaction);
    transaction.set(db.collection(COLLECTIONS.claims).doc(claim.id), claim);
  });
  return claim;
}
