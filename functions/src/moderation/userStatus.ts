import { type User, userSchema } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents';

/** Returns null when the account is deleted. */
export async function readUserStatus(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<User['status'] | null> {
  const reference = db.collection(COLLECTIONS.users).doc(uid);
  const user = await readDocument(reference, userSchema, transaction);
  return user?.status ?? null;
}
