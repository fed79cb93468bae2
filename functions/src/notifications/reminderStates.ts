import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Favorite, getFavoriteId } from '@fresh-sheet/domain/favorites/favorite';
import {
  type ReminderState,
  reminderStateSchema,
} from '@fresh-sheet/domain/notifications/reminders';
import type { Firestore } from 'firebase-admin/firestore';
import { parseValidDocuments } from '../core/documents';
import { INBOX_RETENTION_MS } from './inboxEntries';

/** A state outlives its inbox entries, because without one the keys start again at 0. */
const STATE_RETENTION_MS = 2 * INBOX_RETENTION_MS;

/** Returns the states of one rink's `followers`, by uid. */
export async function readReminderStates(
  db: Firestore,
  followers: Favorite[],
): Promise<Map<string, ReminderState>> {
  const collection = db.collection(COLLECTIONS.reminderStates);
  const snapshots = await db.getAll(
    ...followers.map(({ userId, rinkId }) => collection.doc(getFavoriteId(userId, rinkId))),
  );
  const states = parseValidDocuments(snapshots, reminderStateSchema);
  return new Map(states.map((state) => [state.userId, state]));
}

/** Skips a user whose favorite is gone, so that a concurrent account deletion leaves no state. */
export async function writeReminderStates(
  db: Firestore,
  rinkId: string,
  states: ReminderState[],
): Promise<void> {
  const favoriteReferences = states.map(({ userId }) =>
    db.collection(COLLECTIONS.favorites).doc(getFavoriteId(userId, rinkId)),
  );

  await db.runTransaction(async (transaction) => {
    const favorites = await transaction.getAll(...favoriteReferences);
    for (const [index, state] of states.entries()) {
      const favorite = favorites[index];
      if (!favorite?.exists) continue;
      const deleteAt = new Date(state.remindedAt + STATE_RETENTION_MS);
      const reference = db.collection(COLLECTIONS.reminderStates).doc(favorite.id);
      transaction.set(reference, { ...state, deleteAt });
    }
  });
}
