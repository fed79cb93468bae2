import { randomInt } from 'node:crypto';
import { getCanonicalEmail } from '@fresh-sheet/domain/accounts/canonicalEmail';
import { type User, userSchema } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { REFERRAL_CODE_LENGTH } from '@fresh-sheet/domain/rewards/referral';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocuments } from '../core/documents';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';

/** It has no vowels, so a code spells no word, and no characters that look alike. */
const CODE_ALPHABET = 'CDFGHJKMNPQRTVWXY34679';

function generateReferralCode(): string {
  return Array.from({ length: REFERRAL_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export async function findReferralCodeOwner(
  db: Firestore,
  referralCode: string,
  transaction?: Transaction,
): Promise<User | null> {
  const query = db.collection(COLLECTIONS.users).where('referralCode', '==', referralCode).limit(1);
  const [owner] = await readDocuments(query, userSchema, transaction);
  return owner ?? null;
}

export async function createUnusedReferralCode(
  db: Firestore,
  transaction: Transaction,
): Promise<string> {
  while (true) {
    const referralCode = generateReferralCode();
    if (!(await findReferralCodeOwner(db, referralCode, transaction))) return referralCode;
  }
}

/** Returns the active user who owns `referralCode`, unless `refereeEmail` is their own alias. */
export async function requireReferrer(
  { auth, db }: ServerContext,
  referralCode: string,
  refereeEmail: string,
): Promise<User> {
  const referrer = await findReferralCodeOwner(db, referralCode);
  if (referrer?.status !== 'active') {
    throw new RefusalError(
      'referral_code_unknown',
      `referralCode "${referralCode}" has no active owner`,
    );
  }
  const { email: referrerEmail = '' } = await auth.getUser(referrer.id);
  if (getCanonicalEmail(referrerEmail) === getCanonicalEmail(refereeEmail)) {
    throw new RefusalError('referral_self', `referralCode "${referralCode}" belongs to the caller`);
  }
  return referrer;
}
