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
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { parseValidDocuments } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { ServerContext } from '../core/serverContext';
import { readActiveRink } from '../rinks/activeRinks';
import { readSchedule } from '../schedules/scheduleStore';
import { iterateFollowers } from './followers';
import { INBOX_RETENTION_MS } from './inboxEntries';
import type { AddressedNotification } from './notificationRequest';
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
  rinkId: string,
  now: number,
): Promise<void> {
  const rink = await readActiveRink(context.db, rinkId);
  if (!rink || isInQuietHours(now, rink.timeZone)) return;
  const schedule = await readSchedule(context.db, rinkId);
  const dueOccurrences = listDueOccurrences(schedule?.sessions ?? [], rink.timeZone, now);
  if (dueOccurrences.length === 0) return;

  for await (const followers of iterateFollowers(context.db, rink.id)) {
    await remindFollowers(context, followers, { rink, dueOccurrences, now });
  }
}

export async function sendEventReminders(context: ServerContext, now: number): Promise<void> {
  const scheduleIds = context.db.collection(COLLECTIONS.schedules).select();
  await processDocuments(scheduleIds, ({ id: rinkId }) => sendRinkReminders(context, rinkId, now));
}
