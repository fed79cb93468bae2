import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  type ScheduleChange,
  scheduleChangeSchema,
} from '@fresh-sheet/domain/schedules/scheduleChange';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parseValidDocuments } from '../core/documents';

const GROUP_WINDOW_MS = 10 * MINUTE_MS;

const groupedChangeSchema = scheduleChangeSchema.extend({ groupId: z.string().optional() });
type GroupedChange = z.infer<typeof groupedChangeSchema>;

/** Changes that share one inbox entry. `id` is the id of the change that opened the group. */
export interface ChangeGroup extends Pick<ScheduleChange, 'id' | 'rinkId' | 'actorId'> {
  /** Oldest first. */
  changes: ScheduleChange[];
}

function chooseGroupId(change: GroupedChange, nearbyChanges: GroupedChange[]): string {
  if (change.isCancellation) return change.id;
  const openingChange = nearbyChanges.find(
    ({ id, groupId, isCancellation, createdAt }) =>
      groupId === id && !isCancellation && Math.abs(change.createdAt - createdAt) < GROUP_WINDOW_MS,
  );
  return openingChange?.id ?? change.id;
}

/**
 * Adds a change to the group of an edit within 10 minutes of it, or opens a group. A cancellation
 * stays alone. The choice is stored, because triggers repeat and arrive in any order.
 */
export function joinChangeGroup(db: Firestore, changeId: string): Promise<ChangeGroup | null> {
  const outbox = db.collection(COLLECTIONS.scheduleChanges);

  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(outbox.doc(changeId));
    const { data: change } = groupedChangeSchema.safeParse(snapshot.data());
    if (!change) return null;

    const { rinkId, actorId, createdAt } = change;
    // Two members can lie a whole window before and after the change that opened their group.
    const nearbySnapshots = await transaction.get(
      outbox
        .where('rinkId', '==', rinkId)
        .orderBy('createdAt')
        .startAt(createdAt - 2 * GROUP_WINDOW_MS)
        .endAt(createdAt + 2 * GROUP_WINDOW_MS),
    );
    const nearbyChanges = parseValidDocuments(nearbySnapshots.docs, groupedChangeSchema);
    const groupId = change.groupId ?? chooseGroupId(change, nearbyChanges);
    transaction.update(snapshot.ref, { groupId });

    const changes = nearbyChanges.filter(
      (nearbyChange) => nearbyChange.id === changeId || nearbyChange.groupId === groupId,
    );
    return { id: groupId, rinkId, actorId, changes };
  });
}
