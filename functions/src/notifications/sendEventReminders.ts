import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Favorite } from '@fresh-sheet/domain/favorites/favorite';
import { buildReminderContent } from '@fresh-sheet/domain/notifications/notificationContent';
import {
  getQuietHoursStart,
  isInQuietHours,
  listDueOccurrences,
  planReminder,
  type ReminderState,
} from '@fresh-sheet/domain/notifications/reminders';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { processDocuments } from '../core/processDocuments';
import type { ServerContext } from '../core/serverContext';
import { readActiveRink } from '../rinks/activeRinks';
import { readSchedule } from '../schedules/scheduleStore';
import { iterateFollowers } from './followers';
import type { AddressedNotification } from './notificationRequest';
import { readReminderStates, writeReminderStates } from './reminderStates';
import { deliverNotifications } from './sendNotifications';

async function remindFollowers(
  context: ServerContext,
  followers: Favorite[],
  { rink, dueOccurrences, now }: { rink: Rink; dueOccurrences: Occurrence[]; now: number },
): Promise<void> {
  const { db } = context;
  const statesByUserId = await readReminderStates(db, followers);
  const notifications: AddressedNotification[] = [];
  const nextStates: ReminderState[] = [];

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
    nextStates.push(plan.nextState);
  }
  if (notifications.length === 0) return;

  await deliverNotifications(context, notifications);
  await writeReminderStates(db, rink.id, nextStates);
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
