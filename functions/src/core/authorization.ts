import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { rinkManagerSchema } from '@fresh-sheet/domain/managers/rinkManager';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readRink, readUser } from './documentReaders';
import { readDocument } from './documents';
import { RefusalError } from './refusalError';

/** An ID token outlives a suspension or deletion by up to an hour, so the document decides. */
export async function requireActiveUser(
  db: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<User> {
  const user = await readUser(db, uid, transaction);
  if (user?.status === 'active') return user;
  if (user?.status === 'suspended') {
    throw new RefusalError('account_suspended', `uid "${uid}" has status "suspended"`);
  }
  throw new RefusalError('account_deleted', `uid "${uid}" has no active document in users`);
}

export async function requireActiveRink(
  db: Firestore,
  rinkId: string,
  transaction?: Transaction,
): Promise<Rink> {
  const rink = await readRink(db, rinkId, transaction);
  if (rink?.status === 'active') return rink;
  throw new RefusalError('rink_not_found', `rinkId "${rinkId}" has no active document in rinks`);
}

/** Returns the uid of the manager of `rinkId`, or null when the rink is unclaimed. */
export async function getManagerUid(
  db: Firestore,
  rinkId: string,
  transaction?: Transaction,
): Promise<string | null> {
  const managerReference = db.collection(COLLECTIONS.managers).doc(rinkId);
  const manager = await readDocument(managerReference, rinkManagerSchema, transaction);
  return manager?.userId ?? null;
}

export async function requireManager(db: Firestore, uid: string, rinkId: string): Promise<void> {
  if ((await getManagerUid(db, rinkId)) === uid) return;
  throw new RefusalError('manager_required', `uid "${uid}" does not manage rinkId "${rinkId}"`);
}

export async function requireModerator(db: Firestore, uid: string): Promise<void> {
  const moderator = await db.collection(COLLECTIONS.moderators).doc(uid).get();
  if (moderator.exists) return;
  throw new RefusalError('moderator_required', `uid "${uid}" not found in moderators`);
}
