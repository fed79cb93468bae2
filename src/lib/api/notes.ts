import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  type Conversation,
  conversationSchema,
  getThreadId,
  type Note,
  noteSchema,
} from '@fresh-sheet/domain/free-agency/note';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import { commitWrite } from './commitWrite';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';

export function createConversationsSource(
  { firestore }: FirebaseClient,
  uid: string,
  maxCount: number,
): LiveSource<Conversation[]> {
  const conversationsQuery = query(
    collection(firestore, COLLECTIONS.conversations),
    where('userId', '==', uid),
    orderBy('updatedAt', 'desc'),
    limit(maxCount),
  );
  return createListSource(
    buildPrivateKey(uid, 'conversations'),
    conversationsQuery,
    conversationSchema,
  );
}

/** A query, because the rules refuse a listener on a document that does not exist yet. */
export function createConversationSource(
  { firestore }: FirebaseClient,
  uid: string,
  otherUserId: string,
): LiveSource<Conversation[]> {
  const conversationQuery = query(
    collection(firestore, COLLECTIONS.conversations),
    where('userId', '==', uid),
    where('otherUserId', '==', otherUserId),
    limit(1),
  );
  return createListSource(
    buildPrivateKey(uid, 'conversation', otherUserId),
    conversationQuery,
    conversationSchema,
  );
}

/** The notes between `uid` and `otherUserId`, newest first. */
export function createNotesSource(
  { firestore }: FirebaseClient,
  uid: string,
  otherUserId: string,
  maxCount: number,
): LiveSource<Note[]> {
  const notesQuery = query(
    collection(firestore, COLLECTIONS.directMessages),
    where('participantIds', 'array-contains', uid),
    where('threadId', '==', getThreadId(uid, otherUserId)),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return createListSource(buildPrivateKey(uid, 'notes', otherUserId), notesQuery, noteSchema);
}

export function markConversationRead(
  firebase: FirebaseClient,
  conversationId: string,
): Promise<void> {
  const reference = doc(firebase.firestore, COLLECTIONS.conversations, conversationId);
  return commitWrite(firebase, (transaction) => transaction.update(reference, { isRead: true }));
}
