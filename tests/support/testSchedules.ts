import type { Session } from '@fresh-sheet/domain/schedules/session';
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
