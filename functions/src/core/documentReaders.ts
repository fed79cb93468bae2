import { type User, userSchema } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument } from './documents';

/** Returns the user whatever their status, or null once the account is deleted. */
export function readUser(
  db: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<User | null> {
  return readDocument(db.collection(COLLECTIONS.users).doc(uid), userSchema, transaction);
}

/** Returns the rink whatever its status, or null if it does not exist. */
export function readRink(
  db: Firestore,
  rinkId: string,
  transaction?: Transaction,
): Promise<Rink | null> {
  return readDocument(db.collection(COLLECTIONS.rinks).doc(rinkId), rinkSchema, transaction);
}
