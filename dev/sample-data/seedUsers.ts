import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { RinkManager } from '@fresh-sheet/domain/managers/rinkManager';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import type { Firestore } from 'firebase-admin/firestore';
import { MANAGED_RINK_IDS } from './sample';
import { TEST_LOGINS } from './testLogins';

function getEmail(uid: string): string {
  const login = Object.values(TEST_LOGINS).find((candidate) => candidate.uid === uid);
  return login?.email ?? `${uid}@example.com`;
}

/** Creates those of `users` that do not exist, so a deleted test login returns at the next start. */
export async function seedUsers({ db, auth }: ServerContext, users: User[]): Promise<void> {
  const collection = db.collection(COLLECTIONS.users);
  const snapshots = await db.getAll(...users.map((user) => collection.doc(user.id)));
  const missingUsers = users.filter((_, index) => !snapshots[index]?.exists);
  if (missingUsers.length === 0) return;

  await auth.importUsers(
    missingUsers.map(({ id }) => ({ uid: id, email: getEmail(id), emailVerified: true })),
  );
  const batch = db.batch();
  for (const user of missingUsers) {
    batch.set(collection.doc(user.id), user);
    if (user.id === TEST_LOGINS.moderator.uid) {
      const moderator = { userId: user.id, createdAt: user.createdAt };
      batch.set(db.collection(COLLECTIONS.moderators).doc(user.id), moderator);
    }
  }
  await batch.commit();
}

export async function seedManagerRoles(db: Firestore, createdAt: number): Promise<void> {
  for (const rinkId of MANAGED_RINK_IDS) {
    const manager: RinkManager = { rinkId, userId: TEST_LOGINS.manager.uid, createdAt };
    await db.collection(COLLECTIONS.managers).doc(rinkId).set(manager);
  }
}
