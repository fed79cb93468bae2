// `reminderStates/{userId}_{rinkId}` holds a follower's `ReminderState`, once they have had a
// reminder, and `dueAt`. The reminder job reads a follower only from `dueAt` on, so whatever can
// make a reminder due earlier must reset it.
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { favoriteSchema } from '@fresh-sheet/domain/favorites/favorite';
import type { ReminderState } from '@fresh-sheet/domain/notifications/reminders';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { DocumentSnapshot, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/serverContext';
import { readActiveRink } from '../rinks/activeRinks';

/** Each check renews it, and checks are about a week apart at most, so only idle states expire. */
const STATE_RETENTION_MS = 90 * DAY_MS;

export interface StateUpdate extends Partial<ReminderState> {
  /** Null while the favorite is muted or deleted, or its rink is not active or has no schedule. */
  dueAt: number | null;
}

/** The followers of one rink that became due at the same instant are adjacent. */
export function buildDueStatesQuery(db: Firestore, now: number): Query {
  return db
    .collection(COLLECTIONS.reminderStates)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .orderBy('rinkId');
}

/** The commit fails if the state was reset, deleted or updated by another run since `snapshot`. */
export function updateReminderState(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  update: StateUpdate,
  now: number,
): void {
  const fields = { ...update, deleteAt: new Date(now + STATE_RETENTION_MS) };
  transaction.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
}

/**
 * Makes the job's next run check the followers with `favoriteIds`. It skips a favorite that is
 * gone, so that a concurrent account deletion leaves no state.
 */
export async function resetDueTimes(
  db: Firestore,
  favoriteIds: string[],
  now: number,
): Promise<void> {
  const deleteAt = new Date(now + STATE_RETENTION_MS);
  await db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      ...favoriteIds.map((id) => db.collection(COLLECTIONS.favorites).doc(id)),
    );
    for (const snapshot of snapshots) {
      const { data: favorite } = favoriteSchema.safeParse(snapshot.data());
      if (!favorite) continue;
      const { userId, rinkId } = favorite;
      const reference = db.collection(COLLECTIONS.reminderStates).doc(snapshot.id);
      transaction.set(reference, { userId, rinkId, dueAt: 0, deleteAt }, { merge: true });
    }
  });
}

/** Handles a write to a favorite. The job itself notices one that is muted or deleted. */
export async function resetFollowerDueTime(
  { db, clock }: ServerContext,
  snapshot: DocumentSnapshot,
): Promise<void> {
  const { data: favorite } = favoriteSchema.safeParse(snapshot.data());
  if (!favorite?.notify) return;
  const rink = await readActiveRink(db, favorite.rinkId);
  if (rink?.hasSchedule) await resetDueTimes(db, [snapshot.id], clock.now());
}
