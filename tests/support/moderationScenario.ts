import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { applyAuditEntry } from '@fresh-sheet/functions/moderation/applyAuditEntry';
import { storePhoto } from '@fresh-sheet/functions/photos/photoStore';
import type { DocumentData } from 'firebase-admin/firestore';
import { createIsolatedDb, findData, readData, writeData } from './adminClient';
import { buildRink, buildUser } from './builders';
import { createTestContext } from './serverContext';

/** A project without triggers, shared by the tests of one file, for calling handlers in process. */
export const context = createTestContext({ db: createIsolatedDb() });
export const moderator = buildUser({ displayName: 'Priya Nair' });

const { db } = context;

beforeAll(() => storeDocument(COLLECTIONS.users, moderator));

export async function storeDocument<Data extends { id: string }>(
  collectionId: string,
  data: Data,
): Promise<Data> {
  await writeData(collectionId, data.id, data, db);
  return data;
}

export function storeUser(overrides: Partial<User> = {}): Promise<User> {
  return storeDocument(COLLECTIONS.users, buildUser(overrides));
}

export function storeRink(overrides: Partial<Rink> = {}): Promise<Rink> {
  return storeDocument(COLLECTIONS.rinks, buildRink(overrides));
}

/** Returns the URL of a photo whose two sizes hold the bytes "full" and "thumbnail". */
export function storeTestPhoto(): Promise<string> {
  const photo = { full: Buffer.from('full'), thumbnail: Buffer.from('thumbnail') };
  return db.runTransaction(async (transaction) => storePhoto(db, transaction, photo));
}

export function readStored(collectionId: string, id: string): Promise<DocumentData | undefined> {
  return readData(collectionId, id, db);
}

export function findStored(
  collectionId: string,
  fieldPath: string,
  value: unknown,
): Promise<DocumentData[]> {
  return findData(collectionId, fieldPath, value, db);
}

/** Does the work of the audit log's trigger for every entry about `userId`. */
export async function applyAuditEntries(userId: string): Promise<void> {
  for (const entry of await findStored(COLLECTIONS.auditLog, 'userId', userId)) {
    await applyAuditEntry(context, entry.id);
  }
}
