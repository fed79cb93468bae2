import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Schedule, scheduleSchema } from '@fresh-sheet/domain/schedules/schedule';
import { doc } from 'firebase/firestore';
import { buildPublicKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createDocumentSource, type LiveSource } from './liveSource';

/** The prefix of every schedule's query key. */
export const SCHEDULES_QUERY_KEY = buildPublicKey('schedule');

export function createScheduleSource(
  firebase: FirebaseClient,
  rinkId: string,
): LiveSource<Schedule | null> {
  const reference = doc(firebase.firestore, COLLECTIONS.schedules, rinkId);
  return createDocumentSource([...SCHEDULES_QUERY_KEY, rinkId], reference, scheduleSchema);
}
