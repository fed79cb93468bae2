import { isDeepStrictEqual } from 'node:util';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { splitIntoChunks } from '@fresh-sheet/domain/lists/splitIntoChunks';
import { scheduleSchema } from '@fresh-sheet/domain/schedules/schedule';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { readDistinctValues } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import { requestRescans } from '../notifications/reminderRescans';
import { pruneSessions } from './pruneSessions';
import { readCurrentSessions, readSessions, refreshSchedule } from './scheduleStore';

const CONCURRENT_RINK_COUNT = 10;

/**
 * UTC is ahead of every US and Canadian zone, so this misses no ended session and needs no read
 * of the rink. `refreshSchedule` then decides in the rink's own zone.
 */
function isRefreshDue(document: QueryDocumentSnapshot, now: number): boolean {
  const sessions = scheduleSchema.safeParse(document.data()).data?.sessions;
  return !sessions || !isDeepStrictEqual(pruneSessions(sessions, 'UTC', now), sessions);
}

/** Removes ended sessions. A schedule that has none costs one read. */
export async function pruneSchedules(db: Firestore, now: number): Promise<void> {
  await processDocuments(db.collection(COLLECTIONS.schedules), async (document) => {
    if (!isRefreshDue(document, now)) return;
    await refreshSchedule(db, document.id, now, readCurrentSessions);
  });
}

/** Derives every schedule and `hasSchedule` again from the sessions. Returns the rink count. */
export async function rebuildSchedules(db: Firestore, now: number): Promise<number> {
  const flaggedRinks = db.collection(COLLECTIONS.rinks).where('hasSchedule', '==', true);
  const rinkIds = new Set([
    ...(await readDistinctValues(db.collection(COLLECTIONS.sessions), 'rinkId')),
    ...(await readDistinctValues(db.collection(COLLECTIONS.schedules), 'rinkId')),
    ...(await readDistinctValues(flaggedRinks, 'id')),
  ]);
  for (const chunk of splitIntoChunks([...rinkIds], CONCURRENT_RINK_COUNT)) {
    await Promise.all(chunk.map((rinkId) => refreshSchedule(db, rinkId, now, readSessions)));
    await requestRescans(db, chunk);
  }
  return rinkIds.size;
}
