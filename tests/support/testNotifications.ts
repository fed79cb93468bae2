import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getUserBlockId } from '@fresh-sheet/domain/moderation/userBlock';
import { type InboxEntry, inboxEntrySchema } from '@fresh-sheet/domain/notifications/notification';
import { readDocuments } from '@fresh-sheet/functions/core/documents';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { registerDevice } from '@fresh-sheet/functions/notifications/deviceTokens';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { db as sharedDb } from './adminClient';
import { createUniqueId } from './builders';
import { createTestContext } from './serverContext';

/** Returns the inbox entries of `userId`, newest first. */
export function readInbox(userId: string, db: Firestore = sharedDb): Promise<InboxEntry[]> {
  const entries = db.collection(COLLECTIONS.notifications).where('userId', '==', userId);
  return readDocuments(entries.orderBy('createdAt', 'desc'), inboxEntrySchema);
}

/** Registers a new device for `user` and returns its token. */
export async function createTestDevice(
  user: User,
  context: ServerContext = createTestContext(),
): Promise<string> {
  const token = createUniqueId('token');
  await registerDevice(context, user, { platform: 'ios', token, isSandbox: true });
  return token;
}

export async function createTestBlock(
  userId: string,
  blockedUserId: string,
  db: Firestore = sharedDb,
): Promise<void> {
  await db.collection(COLLECTIONS.userBlocks).doc(getUserBlockId(userId, blockedUserId)).set({
    userId,
    blockedUserId,
    blockedUserName: 'Blocked Skater',
    createdAt: FieldValue.serverTimestamp(),
  });
}
