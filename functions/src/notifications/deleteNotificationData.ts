import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type FlagTarget, getTargetKey } from '@fresh-sheet/domain/moderation/contentTarget';
import type { Firestore } from 'firebase-admin/firestore';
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

/** Deletes the inbox entries about `source`, which quote it or name its author. */
export function deleteSourceNotifications(db: Firestore, source: FlagTarget): Promise<void> {
  const inbox = db.collection(COLLECTIONS.notifications);
  return deleteDocuments(inbox.where('sourceKey', '==', getTargetKey(source)));
}
