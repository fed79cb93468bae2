import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type InboxEntry, inboxEntrySchema } from '@fresh-sheet/domain/notifications/notification';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import {
  doc,
  getDocsFromServer,
  type Query,
  query,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';
import { buildOwnerQuery } from './ownerQuery';

/** A higher count is shown as "9+", so that the badge costs at most ten reads. */
export const MAX_EXACT_UNREAD_COUNT = 9;

const WRITE_BATCH_SIZE = 200;
const WRITE_TIMEOUT_MS = 10 * SECOND_MS;

function buildUnreadQuery(firebase: FirebaseClient, uid: string, maxCount: number): Query {
  const newestEntries = buildOwnerQuery(firebase, COLLECTIONS.notifications, uid, maxCount);
  return query(newestEntries, where('isRead', '==', false));
}

export function createInboxSource(
  firebase: FirebaseClient,
  uid: string,
  maxCount: number,
): LiveSource<InboxEntry[]> {
  const entries = buildOwnerQuery(firebase, COLLECTIONS.notifications, uid, maxCount);
  return createListSource(buildPrivateKey(uid, 'inbox'), entries, inboxEntrySchema);
}

export function createUnreadEntriesSource(
  firebase: FirebaseClient,
  uid: string,
): LiveSource<InboxEntry[]> {
  const entries = buildUnreadQuery(firebase, uid, MAX_EXACT_UNREAD_COUNT + 1);
  return createListSource(buildPrivateKey(uid, 'unreadEntries'), entries, inboxEntrySchema);
}

/** Without a connection, it settles only after the SDK has reconnected and sent the write. */
export function markEntryRead(firebase: FirebaseClient, entryId: string): Promise<void> {
  return updateDoc(doc(firebase.firestore, COLLECTIONS.notifications, entryId), { isRead: true });
}

export async function markAllEntriesRead(firebase: FirebaseClient, uid: string): Promise<void> {
  while (true) {
    const page = await getDocsFromServer(buildUnreadQuery(firebase, uid, WRITE_BATCH_SIZE));
    const batch = writeBatch(firebase.firestore);
    for (const entry of page.docs) batch.update(entry.ref, { isRead: true });
    await rejectAfterTimeout(batch.commit(), WRITE_TIMEOUT_MS);
    if (page.size < WRITE_BATCH_SIZE) return;
  }
}
