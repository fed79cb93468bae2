import { z } from 'zod';
import type { Favorite } from '../favorites/favorite';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import type { Occurrence } from '../schedules/expandSessions';
import type { Session } from '../schedules/session';
import { listUpcomingOccurrences } from '../schedules/upcomingOccurrences';
import { DAY_MS, HOUR_MS, MINUTES_PER_HOUR } from '../time/durations';
import { addLocalDays } from '../time/localDate';
import { getInstant, getZonedTime } from '../time/zonedTime';
import { isFollowingSessionType } from './followedSessionTypes';

const REMINDER_LEAD_TIME_MS = 24 * HOUR_MS;
const MIN_REMINDER_INTERVAL_MS = 12 * HOUR_MS;
/** Bounds the occurrences that one run expands, and so the time between two checks of a follower. */
const LOOKAHEAD_MS = 8 * DAY_MS;
const QUIET_HOURS_START_MINUTE = 22 * MINUTES_PER_HOUR;
const QUIET_HOURS_END_MINUTE = 7 * MINUTES_PER_HOUR;

/** A follower's last reminder for one rink. */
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

/** Returns `instant`, or the 07:00 after it when it is in the quiet hours of `timeZone`. */
function skipQuietHours(instant: number, timeZone: string): number {
  if (!isInQuietHours(instant, timeZone)) return instant;
  const { date, minuteOfDay } = getZonedTime(instant, timeZone);
  const endDate = minuteOfDay < QUIET_HOURS_END_MINUTE ? date : addLocalDays(date, 1);
  return getInstant(endDate, QUIET_HOURS_END_MINUTE, timeZone);
}

/** What the reminder rules need to know about a rink at `now`. */
export interface ReminderWindow {
  /** Those that start within `LOOKAHEAD_MS` and are not cancelled, in order of start. */
  occurrences: Occurrence[];
  timeZone: string;
  now: number;
}

type Follower = Pick<Favorite, 'userId' | 'sessionTypes'>;

export function buildReminderWindow(
  sessions: readonly Session[],
  timeZone: string,
  now: number,
): ReminderWindow {
  const latestStart = now + LOOKAHEAD_MS;
  const toDate = getZonedTime(latestStart, timeZone).date;
  const occurrences = listUpcomingOccurrences(sessions, timeZone, now, toDate).filter(
    ({ startsAt, isCancelled }) => !isCancelled && startsAt > now && startsAt <= latestStart,
  );
  return { occurrences, timeZone, now };
}

export interface ReminderPlan {
  /** In order of start. */
  occurrences: [Occurrence, ...Occurrence[]];
  nextState: ReminderState;
}

/**
 * Returns null in the quiet hours, within 12 hours of the follower's last reminder, or when nothing
 * in the next 24 hours is new to them.
 */
export function planReminder(
  { occurrences, timeZone, now }: ReminderWindow,
  follower: Follower,
  state: ReminderState | null,
): ReminderPlan | null {
  if (isInQuietHours(now, timeZone)) return null;
  if (state && now - state.remindedAt < MIN_REMINDER_INTERVAL_MS) return null;

  const announcedKeys = new Set(state?.occurrenceKeys);
  const dueOccurrences = occurrences.filter(
    ({ session, startsAt }) =>
      startsAt <= now + REMINDER_LEAD_TIME_MS && isFollowingSessionType(follower, session.type),
  );
  const [firstOccurrence, ...laterOccurrences] = dueOccurrences.filter(
    ({ key }) => !announcedKeys.has(key),
  );
  if (!firstOccurrence) return null;

  return {
    occurrences: [firstOccurrence, ...laterOccurrences],
    nextState: {
      userId: follower.userId,
      remindedAt: now,
      occurrenceKeys: dueOccurrences.map(({ key }) => key),
    },
  };
}

/**
 * Returns an instant before which `planReminder` returns null for `follower` and `state`, as long
 * as the rink's sessions and time zone stay the same.
 */
export function getNextDueTime(
  { occurrences, timeZone, now }: ReminderWindow,
  follower: Follower,
  state: ReminderState | null,
): number {
  const earliestTime = Math.max(now, state ? state.remindedAt + MIN_REMINDER_INTERVAL_MS : now);
  const announcedKeys = new Set(state?.occurrenceKeys);
  const nextOccurrence = occurrences.find(
    ({ key, session, startsAt }) =>
      startsAt > earliestTime &&
      !announcedKeys.has(key) &&
      isFollowingSessionType(follower, session.type),
  );
  const nextStart = nextOccurrence?.startsAt ?? now + LOOKAHEAD_MS;
  return skipQuietHours(Math.max(earliestTime, nextStart - REMINDER_LEAD_TIME_MS), timeZone);
}
