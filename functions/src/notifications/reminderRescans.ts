// `reminderRescans/{rinkId}` asks the reminder job to check every follower of that rink again.
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getFavoriteId } from '@fresh-sheet/domain/favorites/favorite';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { iteratePages } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { DocumentChange } from '../core/triggers';
import { parseActiveRink } from '../rinks/activeRinks';
import { iterateFollowers } from './followers';
import { resetDueTimes } from './reminderStates';

export function requestRescan(db: Firestore, transaction: Transaction, rinkId: string): void {
  // The timestamp gives a repeated request a new update time.
  const request = { requestedAt: FieldValue.serverTimestamp() };
  transaction.set(db.collection(COLLECTIONS.reminderRescans).doc(rinkId), request);
}

export function requestRescans(db: Firestore, rinkIds: string[]): Promise<void> {
  return db.runTransaction(async (transaction) => {
    for (const rinkId of rinkIds) requestRescan(db, transaction, rinkId);
  });
}

/** Handles an update of a rink. Becoming listed again or changing zone can make a reminder due. */
export async function requestRescanOnRinkChange(
  db: Firestore,
  { before, after }: DocumentChange,
): Promise<void> {
  const rink = parseActiveRink(after);
  if (!rink?.hasSchedule) return;
  const previousRink = parseActiveRink(before);
  if (!previousRink || previousRink.timeZone !== rink.timeZone) await requestRescans(db, [rink.id]);
}

/** Version 1.0.0 stored no `dueAt`, so the first run rescans every rink that has a schedule. */
export async function migrateReminderStates(db: Firestore, now: number): Promise<void> {
  const migration = await db.collection(COLLECTIONS.migrations).doc('reminderDueTimes').get();
  if (migration.exists) return;

  for await (const page of iteratePages(db.collection(COLLECTIONS.schedules).select())) {
    const rinkIds = page.map(({ id }) => id);
    await requestRescans(db, rinkIds);
  }
  await migration.ref.set({ completedAt: now });
}

export async function processRescans(db: Firestore, now: number): Promise<void> {
  await processDocuments(db.collection(COLLECTIONS.reminderRescans), async (request) => {
    for await (const followers of iterateFollowers(db, request.id)) {
      const favoriteIds = followers.map(({ userId, rinkId }) => getFavoriteId(userId, rinkId));
      await resetDueTimes(db, favoriteIds, now);
    }
    // A request that was repeated in the meantime stays for the next run.
    await request.ref.delete({ lastUpdateTime: request.updateTime });
  });
}
