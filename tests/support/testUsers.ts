import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { RinkManager } from '@fresh-sheet/domain/managers/rinkManager';
import { auth, db, writeData } from './adminClient';
import { buildUser } from './builders';

export interface TestUser extends User {
  email: string;
}

/** Creates an Auth account and its document in users. */
export async function createTestUser(overrides: Partial<TestUser> = {}): Promise<TestUser> {
  const { email: givenEmail, ...userOverrides } = overrides;
  const user = buildUser(userOverrides);
  const email = givenEmail ?? `${user.id}@example.com`;
  await auth.createUser({ uid: user.id, email, emailVerified: true });
  await writeData(COLLECTIONS.users, user.id, user);
  return { ...user, email };
}

/** Writes the role document alone, and leaves the rink's `hasManager` unchanged. */
export function createManagerRole(rinkId: string, userId: string, database = db): Promise<void> {
  const manager: RinkManager = { rinkId, userId, createdAt: Date.now() };
  return writeData(COLLECTIONS.managers, rinkId, manager, database);
}

export async function createTestManager(
  rinkId: string,
  overrides: Partial<TestUser> = {},
): Promise<TestUser> {
  const user = await createTestUser(overrides);
  await createManagerRole(rinkId, user.id);
  await db.collection(COLLECTIONS.rinks).doc(rinkId).update({ hasManager: true });
  return user;
}

export async function createTestModerator(overrides: Partial<TestUser> = {}): Promise<TestUser> {
  const user = await createTestUser(overrides);
  await writeData(COLLECTIONS.moderators, user.id, { userId: user.id, createdAt: Date.now() });
  return user;
}

/** A client that signed in earlier keeps a valid ID token, as after a real deletion. */
export async function deleteTestUser(user: TestUser): Promise<void> {
  await db.collection(COLLECTIONS.users).doc(user.id).delete();
  await auth.deleteUser(user.id);
}
