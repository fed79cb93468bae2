import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { type Claim, claimSchema, getClaimId } from '@fresh-sheet/domain/claims/claim';
import type { verifyClaimContract } from '@fresh-sheet/domain/claims/claimContracts';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getManagerUid, requireActiveRink } from '../core/authorization';
import { readDocument } from '../core/documents';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runUserTransaction } from '../core/userTransaction';
import { verifyEmailCode } from '../email-codes/verifyEmailCode';

/** Checks the e-mailed code and passes the claim to the moderators. */
export async function verifyClaim(
  context: ServerContext,
  user: User,
  { rinkId, code }: CallableRequest<typeof verifyClaimContract>,
): Promise<Claim> {
  const { db } = context;
  await requireActiveRink(db, rinkId);
  const reference = db.collection(COLLECTIONS.claims).doc(getClaimId(rinkId, user.id));
  const claim = await readDocument(reference, claimSchema);
  // A code is single-use, so a resend after a lost reply must succeed without it.
  if (claim?.status === 'verified') return claim;
  if (claim?.status !== 'code_sent') {
    throw new RefusalError('claim_not_started', `claim "${reference.id}" is not awaiting a code`);
  }

  const email = claim.businessEmail;
  await verifyEmailCode(context, { purpose: 'claim', email, scopeId: claim.id }, code, user.id);

  return runUserTransaction(db, user.id, async (transaction) => {
    const isContested = (await getManagerUid(db, rinkId, transaction)) !== null;
    const verifiedClaim: Claim = { ...claim, status: 'verified', isContested };
    // Writing every field replaces an unconfirmed address from a concurrent `startClaim`.
    transaction.update(reference, verifiedClaim);
    return verifiedClaim;
  });
}
