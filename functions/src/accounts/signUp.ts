import type { signUpContract } from '@fresh-sheet/domain/accounts/accountContracts';
import { buildNewUser } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest, CallableResponse } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildPendingReferral } from '@fresh-sheet/domain/rewards/referral';
import type { PublicCaller } from '../core/callables';
import { readUser } from '../core/documentReaders';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { createUnusedReferralCode, requireReferrer } from '../rewards/referralCodes';
import { type EmailHistory, getEmailHistoryReference, readEmailHistory } from './emailHistory';
import { findUidByEmail, findUserByEmail } from './findAccount';
import { verifySignUpTicket } from './signUpTicket';

type SignUpRequest = CallableRequest<typeof signUpContract>;

/** Refuses a referral that is not eligible. Returns the referrer's uid, if there is one. */
async function checkReferral(
  context: ServerContext,
  { signUpTicket: { email }, referralCode }: SignUpRequest,
  { hasSignedUp }: EmailHistory,
): Promise<string | null> {
  if (!referralCode) return null;

  const referrer = await requireReferrer(context, referralCode, email);
  if (hasSignedUp) throw new RefusalError('referral_not_new', 'email has had an account before');
  return referrer.id;
}

async function createAccount(context: ServerContext, request: SignUpRequest): Promise<string> {
  const { auth, clock, db } = context;
  const {
    displayName,
    signUpTicket: { email },
  } = request;

  const history = await readEmailHistory(context, email);
  // A suspension outlives its account. A moderator can lift it from the new one.
  const status = history.isSuspended ? 'suspended' : 'active';
  // Checked first, so that a refused sign-up leaves no address in Auth.
  const referrerId = await checkReferral(context, request, history);
  const existingUid = await findUidByEmail(auth, email);
  const id = existingUid ?? (await auth.createUser({ email, emailVerified: true })).uid;

  await db.runTransaction(async (transaction) => {
    // A referrer who has deleted their account since the check is left out.
    const referrer = referrerId ? await readUser(db, referrerId, transaction) : null;
    const referredBy = referrer?.status === 'active' ? referrer.id : null;
    const referralCode = await createUnusedReferralCode(db, transaction);
    const user = buildNewUser({ id, displayName, referralCode, referredBy }, clock.now());

    transaction.create(db.collection(COLLECTIONS.users).doc(id), { ...user, status });
    transaction.set(
      getEmailHistoryReference(context, email),
      { hasSignedUp: true },
      { merge: true },
    );
    if (referredBy) {
      const referral = buildPendingReferral(referredBy, user);
      transaction.create(db.collection(COLLECTIONS.referrals).doc(referral.id), referral);
    }
  });
  return id;
}

/** A repeat after a lost reply changes nothing and signs in to the account that it created. */
export async function signUp(
  context: ServerContext,
  _caller: PublicCaller,
  request: SignUpRequest,
): Promise<CallableResponse<typeof signUpContract>> {
  verifySignUpTicket(context, request.signUpTicket);

  const existingUser = await findUserByEmail(context, request.signUpTicket.email);
  const uid = existingUser?.id ?? (await createAccount(context, request));
  return { customToken: await context.auth.createCustomToken(uid) };
}
