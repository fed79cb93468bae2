import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Favorite, getFavoriteId } from '@fresh-sheet/domain/favorites/favorite';
import { buildReminderContent } from '@fresh-sheet/domain/notifications/notificationContent';
import {
  getQuietHoursStart,
  isInQuietHours,
  listDueOccurrences,
  planReminder,
  reminderStateSchema,
} from '@fresh-sheet/domain/notifications/reminders';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { scheduleSchema } from '@fresh-sheet/domain/schedules/schedule';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { iteratePages, readDocument } from '../core/documents';
import { parseValidDocuments } from '../core/parseValidDocuments';
import type { ServerContext } from '../core/serverContext';
import { iterateFollowers } from './followers';
import { INBOX_RETENTION_MS } from './inboxEntries';
import type { AddressedNotification } from './notificationRequest';
import { readActiveRink } from './readActiveRink';
import { deliverNotifications } from './sendNotifications';

/** A state outlives its inbox entries, because without one the keys start again at 0. */
const STATE_RETENTION_MS = 2 * INBOX_RETENTION_MS;

function getStateReference(db: Firestore, { userId, rinkId }: Favorite): DocumentReference {
  return db.collection(COLLECTIONS.reminderStates).doc(getFavoriteId(userId, rinkId));
}

async function remindFollowers(
  context: ServerContext,
  followers: Favorite[],
  { rink, dueOccurrences, now }: { rink: Rink; dueOccurrences: Occurrence[]; now: number },
): Promise<void> {
  const { db } = context;
  const snapshots = await db.getAll(
    ...followers.map((follower) => getStateReference(db, follower)),
  );
  const statesByUserId = new Map(
    parseValidDocuments(snapshots, reminderStateSchema).map((state) => [state.userId, state]),
  );
  const notifications: AddressedNotification[] = [];
  const stateBatch = db.batch();
  const deleteAt = new Date(now + STATE_RETENTION_MS);

  for (const follower of followers) {
    const state = statesByUserId.get(follower.userId) ?? null;
    const plan = planReminder(dueOccurrences, follower, state, now);
    if (!plan) continue;

    notifications.push({
      ...buildReminderContent(rink, plan.occurrences),
      userId: follower.userId,
      // A run that dies before it stores the states repeats this key, and so revises one entry.
      key: `${rink.id}:${state?.remindedAt ?? 0}`,
      revision: now,
      actorId: null,
      pushExpiresAt: getQuietHoursStart(now, rink.timeZone),
    });
    stateBatch.set(getStateReference(db, follower), { ...plan.nextState, deleteAt });
  }
  if (notifications.length === 0) return;

  await deliverNotifications(context, notifications);
  await stateBatch.commit();
}

async function sendRinkReminders(
  context: ServerContext,
  scheduleReference: DocumentReference,
  now: number,
): Promise<void> {
  const rink = await readActiveRink(context.db, scheduleReference.id);
  if (!rink || isInQuietHours(now, rink.timeZone)) return;
  const schedule = await readDocument(scheduleReference, scheduleSchema);
  const dueOccurrences = listDueOccurrences(schedule?.sessions ?? [], rink.timeZone, now);
  if (dueOccurrences.length === 0) return;

  for await (const followers of iterateFollowers(context.db, rink.id)) {
    await remindFollowers(context, followers, { rink, dueOccurrences, now });
  }
}

/** A rink that fails does not hold up the others. The next run sends what it missed. */
export async function sendEventReminders(context: ServerContext, now: number): Promise<void> {
  const scheduleIds = context.db.collection(COLLECTIONS.schedules).select();
  for await (const page of iteratePages(scheduleIds)) {
    for (const { ref: scheduleReference } of page) {
      await sendRinkReminders(context, scheduleReference, now).catch((error) =>
        logError(`reminders for rinkId "${scheduleReference.id}" failed: ${error}`),
      );
    }
  }
}
