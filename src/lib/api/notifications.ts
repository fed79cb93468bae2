import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type InboxEntry, inboxEntrySchema } from '@fresh-sheet/domain/notifications/notification';
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  type Query,
  query,
  where,
} from 'firebase/firestore';
import { buildPrivateKey, buildTransientKey } from '@/lib/offline/queryKeys';
import { commitWrite } from './commitWrite';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';
import { buildOwnerQuery } from './ownerQuery';

/** A higher count is shown as "9+", so that the badge costs at most ten reads. */
export const MAX_EXACT_UNREAD_COUNT = 9;

const WRITE_BATCH_SIZE = 200;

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

/** The unread entries that announce notes from `senderId`. */
export function createUnreadNoteEntriesSource(
  { firestore }: FirebaseClient,
  uid: string,
  senderId: string,
): LiveSource<InboxEntry[]> {
  const entries = query(
    collection(firestore, COLLECTIONS.notifications),
    where('userId', '==', uid),
    where('kind', '==', 'direct_message'),
    where('actorId', '==', senderId),
    where('isRead', '==', false),
    limit(WRITE_BATCH_SIZE),
  );
  return createListSource(
    buildTransientKey(uid, 'unreadNoteEntries', senderId),
    entries,
    inboxEntrySchema,
  );
}

export function markEntriesRead(
  firebase: FirebaseClient,
  entries: { id: string }[],
): Promise<void> {
  return commitWrite(firebase, (transaction) => {
    for (const { id } of entries) {
      transaction.update(doc(firebase.firestore, COLLECTIONS.notifications, id), { isRead: true });
    }
  });
}

export async function markAllEntriesRead(firebase: FirebaseClient, uid: string): Promise<void> {
  while (true) {
    const page = await getDocsFromServer(buildUnreadQuery(firebase, uid, WRITE_BATCH_SIZE));
    await markEntriesRead(firebase, page.docs);
    if (page.size < WRITE_BATCH_SIZE) return;
  }
}
