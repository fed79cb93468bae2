import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { favoriteSchema } from '@fresh-sheet/domain/favorites/favorite';
import { splitIntoChunks } from '@fresh-sheet/domain/lists/splitIntoChunks';
import { buildReminderContent } from '@fresh-sheet/domain/notifications/notificationContent';
import {
  buildReminderWindow,
  getNextDueTime,
  getQuietHoursStart,
  planReminder,
  type ReminderWindow,
  reminderStateSchema,
} from '@fresh-sheet/domain/notifications/reminders';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { iteratePages } from '../core/documents';
import { groupBy } from '../core/groupBy';
import type { ServerContext } from '../core/serverContext';
import { readActiveRink } from '../rinks/activeRinks';
import { readSchedule } from '../schedules/scheduleStore';
import type { AddressedNotification } from './notificationRequest';
import { migrateReminderStates, processRescans } from './reminderRescans';
import { buildDueStatesQuery, type StateUpdate, updateReminderState } from './reminderStates';
import { deliverNotifications, NOTIFICATION_PAGE_SIZE } from './sendNotifications';

const CONCURRENT_RINK_COUNT = 20;

interface ScheduledRink {
  rink: Rink;
  window: ReminderWindow;
}

interface FollowerCheck {
  stateSnapshot: DocumentSnapshot;
  update: StateUpdate;
  notification?: AddressedNotification;
}

async function readScheduledRink(
  db: Firestore,
  rinkId: string,
  now: number,
): Promise<ScheduledRink | null> {
  const [rink, schedule] = await Promise.all([
    readActiveRink(db, rinkId),
    readSchedule(db, rinkId),
  ]);
  if (!rink || !schedule) return null;
  return { rink, window: buildReminderWindow(schedule.sessions, rink.timeZone, now) };
}

function checkFollower(
  scheduledRink: ScheduledRink | null,
  stateSnapshot: DocumentSnapshot,
  favoriteSnapshot: DocumentSnapshot | undefined,
): FollowerCheck {
  const { data: follower } = favoriteSchema.safeParse(favoriteSnapshot?.data());
  if (!scheduledRink || !follower?.notify) return { stateSnapshot, update: { dueAt: null } };

  const { rink, window } = scheduledRink;
  const state = reminderStateSchema.safeParse(stateSnapshot.data()).data ?? null;
  const plan = planReminder(window, follower, state);
  const dueAt = getNextDueTime(window, follower, plan?.nextState ?? state);
  if (!plan) return { stateSnapshot, update: { dueAt } };

  return {
    stateSnapshot,
    update: { ...plan.nextState, dueAt },
    notification: {
      ...buildReminderContent(rink, plan.occurrences),
      userId: follower.userId,
      key: `${rink.id}:${window.now}`,
      // The entry is committed with the state, and only one run can update that.
      isKeyUnique: true,
      actorId: null,
      pushExpiresAt: getQuietHoursStart(window.now, rink.timeZone),
    },
  };
}

/** Stores the inbox entries and the states in one commit, so a failure leaves the followers due. */
async function remindFollowers(
  context: ServerContext,
  rinkId: string,
  stateSnapshots: DocumentSnapshot[],
  now: number,
): Promise<void> {
  const { db } = context;
  const [scheduledRink, favoriteSnapshots] = await Promise.all([
    readScheduledRink(db, rinkId, now),
    db.getAll(...stateSnapshots.map(({ id }) => db.collection(COLLECTIONS.favorites).doc(id))),
  ]);
  const checks = stateSnapshots.map((stateSnapshot, index) =>
    checkFollower(scheduledRink, stateSnapshot, favoriteSnapshots[index]),
  );

  const notifications = checks.flatMap(({ notification }) => notification ?? []);
  await deliverNotifications(context, notifications, (transaction) => {
    for (const { stateSnapshot, update } of checks) {
      updateReminderState(transaction, stateSnapshot, update, now);
    }
  });
}

export async function sendEventReminders(context: ServerContext, now: number): Promise<void> {
  const { db } = context;
  await migrateReminderStates(db, now);
  await processRescans(db, now);

  for await (const page of iteratePages(buildDueStatesQuery(db, now), NOTIFICATION_PAGE_SIZE)) {
    const statesByRinkId = groupBy(page, (state): string[] => [state.get('rinkId')]);
    for (const chunk of splitIntoChunks([...statesByRinkId], CONCURRENT_RINK_COUNT)) {
      await Promise.all(
        chunk.map(([rinkId, stateSnapshots]) =>
          remindFollowers(context, rinkId, stateSnapshots, now).catch((error) =>
            logger.error(`reminders for rinkId "${rinkId}" failed and will be retried`, error),
          ),
        ),
      );
    }
  }
}
