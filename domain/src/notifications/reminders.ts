import { z } from 'zod';
import type { Favorite } from '../favorites/favorite';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import type { Occurrence } from '../schedules/expandSessions';
import type { Session } from '../schedules/session';
import { listUpcomingOccurrences } from '../schedules/upcomingOccurrences';
import { HOUR_MS, MINUTES_PER_HOUR } from '../time/durations';
import { getInstant, getZonedTime } from '../time/zonedTime';
import { isFollowingSessionType } from './followedSessionTypes';

const REMINDER_LEAD_TIME_MS = 24 * HOUR_MS;
const MIN_REMINDER_INTERVAL_MS = 12 * HOUR_MS;
const QUIET_HOURS_START_MINUTE = 22 * MINUTES_PER_HOUR;
const QUIET_HOURS_END_MINUTE = 7 * MINUTES_PER_HOUR;

/** `reminderStates/{userId}_{rinkId}`, which only the server reads. */
export const reminderStateSchema = z.object({
  userId: documentIdSchema,
  remindedAt: epochMsSchema,
  /** The announced occurrences that had not started at `remindedAt`. */
  occurrenceKeys: z.array(z.string()),
});
export type ReminderState = z.infer<typeof reminderStateSchema>;

/** Returns true from 22:00 to 07:00 in `timeZone`. */
export function isInQuietHours(now: number, timeZone: string): boolean {
  const { minuteOfDay } = getZonedTime(now, timeZone);
  return minuteOfDay >= QUIET_HOURS_START_MINUTE || minuteOfDay < QUIET_HOURS_END_MINUTE;
}

/** Returns 22:00 on the date that `now` has in `timeZone`. */
export function getQuietHoursStart(now: number, timeZone: string): number {
  return getInstant(getZonedTime(now, timeZone).date, QUIET_HOURS_START_MINUTE, timeZone);
}

/** Returns the occurrences that start within the next 24 hours and are not cancelled. */
export function listDueOccurrences(
  sessions: readonly Session[],
  timeZone: string,
  now: number,
): Occurrence[] {
  const latestStart = now + REMINDER_LEAD_TIME_MS;
  const toDate = getZonedTime(latestStart, timeZone).date;
  return listUpcomingOccurrences(sessions, timeZone, now, toDate).filter(
    ({ startsAt, isCancelled }) => !isCancelled && startsAt > now && startsAt <= latestStart,
  );
}

export interface ReminderPlan {
  /** In order of start. */
  occurrences: [Occurrence, ...Occurrence[]];
  nextState: ReminderState;
}

/** Returns null within 12 hours of the follower's last reminder, or when nothing is new to them. */
export function planReminder(
  dueOccurrences: Occurrence[],
  follower: Pick<Favorite, 'userId' | 'sessionTypes'>,
  state: ReminderState | null,
  now: number,
): ReminderPlan | null {
  if (state && now - state.remindedAt < MIN_REMINDER_INTERVAL_MS) return null;

  const announcedKeys = new Set(state?.occurrenceKeys);
  const followedOccurrences = dueOccurrences.filter(({ session }) =>
    isFollowingSessionType(follower, session.type),
  );
  const [firstOccurrence, ...laterOccurrences] = followedOccurrences.filter(
    ({ key }) => !announcedKeys.has(key),
  );
  if (!firstOccurrence) return null;

  return {
    occurrences: [firstOccurrence, ...laterOccurrences],
    nextState: {
      userId: follower.userId,
      remindedAt: now,
      occurrenceKeys: followedOccurrences.map(({ key }) => key),
    },
  };
}
