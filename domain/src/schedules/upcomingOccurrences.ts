import { addLocalDays, type LocalDate } from '../time/localDate';
import { getZonedTime } from '../time/zonedTime';
import { expandSessions, type Occurrence } from './expandSessions';
import type { Session } from './session';

/** Tried in turn, so that a busy rink expands one day and an off-season rink a year. */
const LOOKAHEAD_DAY_COUNTS = [1, 7, 42, 366];

/** Returns the occurrences that have not ended at `now` and start on or before `toDate`. */
export function listUpcomingOccurrences(
  sessions: readonly Session[],
  timeZone: string,
  now: number,
  toDate: LocalDate,
): Occurrence[] {
  // An occurrence that started yesterday can run past midnight.
  const fromDate = addLocalDays(getZonedTime(now, timeZone).date, -1);
  return expandSessions(sessions, timeZone, { fromDate, toDate }).filter(
    (occurrence) => occurrence.endsAt > now,
  );
}

/** Returns the first `maxCount` occurrences that have not ended, up to a year ahead. */
export function listNextOccurrences(
  sessions: readonly Session[],
  timeZone: string,
  now: number,
  maxCount: number,
): Occurrence[] {
  const today = getZonedTime(now, timeZone).date;
  let occurrences: Occurrence[] = [];
  for (const dayCount of LOOKAHEAD_DAY_COUNTS) {
    occurrences = listUpcomingOccurrences(sessions, timeZone, now, addLocalDays(today, dayCount));
    if (occurrences.length >= maxCount) break;
  }
  return occurrences.slice(0, maxCount);
}

/** Returns the first occurrence after `afterDate` that is not cancelled, up to a year ahead. */
export function findOccurrenceAfter(
  sessions: readonly Session[],
  timeZone: string,
  afterDate: LocalDate,
): Occurrence | null {
  const fromDate = addLocalDays(afterDate, 1);
  for (const dayCount of LOOKAHEAD_DAY_COUNTS) {
    const range = { fromDate, toDate: addLocalDays(afterDate, dayCount) };
    const occurrence = expandSessions(sessions, timeZone, range).find(
      ({ isCancelled }) => !isCancelled,
    );
    if (occurrence) return occurrence;
  }
  return null;
}

export function hasSessionEnded(session: Session, timeZone: string, now: number): boolean {
  const today = getZonedTime(now, timeZone).date;
  const lastDate = session.repeatWeekly ? session.endDate : session.date;
  if (lastDate === null || lastDate > today) return false;
  return listUpcomingOccurrences([session], timeZone, now, today).length === 0;
}

export function isOnNow({ startsAt, endsAt, isCancelled }: Occurrence, now: number): boolean {
  return !isCancelled && startsAt <= now && now < endsAt;
}
