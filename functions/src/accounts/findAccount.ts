import type { User } from '@fresh-sheet/domain/accounts/user';
import type { Auth } from 'firebase-admin/auth';
import { readUser } from '../core/documentReaders';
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
  return uid ? readUser(db, uid) : null;
}
