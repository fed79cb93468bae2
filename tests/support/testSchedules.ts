import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Schedule, scheduleSchema } from '@fresh-sheet/domain/schedules/schedule';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { readDocument } from '@fresh-sheet/functions/core/documents';
import { editSchedule } from '@fresh-sheet/functions/schedules/scheduleStore';
import type { Firestore } from 'firebase-admin/firestore';
import { db as sharedDb } from './adminClient';

/** Makes `sessions` the schedule of an existing rink, without notifying its followers. */
export async function createTestSchedule(
  rinkId: string,
  sessions: Session[],
  { db = sharedDb, now = Date.now() }: { db?: Firestore; now?: number } = {},
): Promise<void> {
  await editSchedule(db, { rinkId, actorId: null, now }, () => ({ sessions, announcement: null }));
}

export function readSchedule(rinkId: string, db: Firestore = sharedDb): Promise<Schedule | null> {
  return readDocument(db.collection(COLLECTIONS.schedules).doc(rinkId), scheduleSchema);
}
