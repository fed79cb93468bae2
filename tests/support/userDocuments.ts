import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Firestore } from 'firebase-admin/firestore';
import { buildUser } from './builders';

/** Creates a user with no Auth account, for a test that calls handlers in process. */
export async function createUserDocument(db: Firestore): Promise<User> {
  const user = buildUser();
  await db.collection(COLLECTIONS.users).doc(user.id).set(user);
  return user;
}
