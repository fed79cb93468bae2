import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { deleteDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/** Deletes the devices, inbox and reminder states of `uid`, and the entries that `uid` caused. */
export async function deleteNotificationData({ db }: ServerContext, uid: string): Promise<void> {
  const { deviceTokens, notifications, reminderStates } = COLLECTIONS;
  for (const collectionId of [deviceTokens, notifications, reminderStates]) {
    await deleteDocuments(db.collection(collectionId).where('userId', '==', uid));
  }
  await deleteDocuments(db.collection(notifications).where('actorId', '==', uid));
}
