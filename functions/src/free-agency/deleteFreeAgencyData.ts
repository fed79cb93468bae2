import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { deleteDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/** Deletes the listing and contact methods of `uid`, and both sides of each of their threads. */
export async function deleteFreeAgencyData({ db }: ServerContext, uid: string): Promise<void> {
  const notes = db.collection(COLLECTIONS.directMessages);
  const conversations = db.collection(COLLECTIONS.conversations);
  await Promise.all([
    db.collection(COLLECTIONS.freeAgents).doc(uid).delete(),
    db.collection(COLLECTIONS.freeAgentContacts).doc(uid).delete(),
    deleteDocuments(notes.where('participantIds', 'array-contains', uid)),
    deleteDocuments(conversations.where('userId', '==', uid)),
    deleteDocuments(conversations.where('otherUserId', '==', uid)),
  ]);
}
