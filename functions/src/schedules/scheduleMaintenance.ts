import { isDeepStrictEqual } from 'node:util';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { scheduleSchema } from '@fresh-sheet/domain/schedules/schedule';
import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { iteratePages } from '../core/documents';
import { pruneSessions } from './pruneSessions';
import { refreshSchedule } from './scheduleStore';

/** A schedule can be 400 KB, and each rink of a page gets a concurrent transaction. */
const SCHEDULE_PAGE_SIZE = 20;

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
  for await (const page of iteratePages(db.collection(COLLECTIONS.schedules), SCHEDULE_PAGE_SIZE)) {
    const dueDocuments = page.filter((document) => isRefreshDue(document, now));
    await Promise.all(dueDocuments.map((document) => refreshSchedule(db, document.id, now)));
  }
}

async function listFieldValues(query: Query, field: string): Promise<Set<string>> {
  const values = new Set<string>();
  for await (const page of iteratePages(query.select(field))) {
    for (const document of page) values.add(document.get(field));
  }
  return values;
}

/** Derives every schedule and `hasSchedule` again from the sessions. Returns the rink count. */
export async function rebuildSchedules(db: Firestore, now: number): Promise<number> {
  const flaggedRinks = db.collection(COLLECTIONS.rinks).where('hasSchedule', '==', true);
  const rinkIds = new Set([
    ...(await listFieldValues(db.collection(COLLECTIONS.sessions), 'rinkId')),
    ...(await listFieldValues(db.collection(COLLECTIONS.schedules), 'rinkId')),
    ...(await listFieldValues(flaggedRinks, 'id')),
  ]);
  for (const rinkId of rinkIds) await refreshSchedule(db, rinkId, now);
  return rinkIds.size;
}
