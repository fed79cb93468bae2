import { type User, userSchema } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Auth } from 'firebase-admin/auth';
import { readDocument } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/** Returns the uid of the Auth user with `email`, whether or not it has a user document. */
export async function findUidByEmail(auth: Auth, email: string): Promise<string | null> {
  const { users } = await auth.getUsers([{ email }]);
  return users[0]?.uid ?? null;
}

export async function findUserByEmail(
  { auth, db }: Pick<ServerContext, 'auth' | 'db'>,
  email: string,
): Promise<User | null> {
  const uid = await findUidByEmail(auth, email);
  return uid ? readDocument(db.collection(COLLECTIONS.users).doc(uid), userSchema) : null;
}
