import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time/durations';
import { addLocalDays } from '../time/localDate';
import { getZonedTime } from '../time/zonedTime';
import type { Occurrence } from './expandSessions';
import type { Session, SessionTime } from './session';
import { listUpcomingOccurrences } from './upcomingOccurrences';

const CHECKED_DAY_COUNT = 366;

function isSameSheet(first: Session, second: Session): boolean {
  return first.sheetName?.toLowerCase() === second.sheetName?.toLowerCase();
}

function listSessionTimes(session: Session): SessionTime[] {
  return [session, ...Object.values(session.exceptions).flatMap(({ time }) => time ?? [])];
}

/** Allows an extra hour, by which a clock change can move the end of `time`. */
function canStartDuring({ startMinute }: SessionTime, time: SessionTime): boolean {
  const elapsedMinutes = (startMinute - time.startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return elapsedMinutes < time.durationMinutes + MINUTES_PER_HOUR;
}

/** Rules most sessions out by clock time alone, which saves expanding a year of their dates. */
function canShareClockTime(first: Session, second: Session): boolean {
  return listSessionTimes(first).some((firstTime) =>
    listSessionTimes(second).some(
      (secondTime) =>
        canStartDuring(firstTime, secondTime) || canStartDuring(secondTime, firstTime),
    ),
  );
}

function isOverlapping(first: Occurrence, second: Occurrence): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

/**
 * Returns, for each of `sessions` that shares a sheet and a time with `candidate` during the
 * next year, the first such occurrence. Sessions that name no sheet share one.
 */
export function findOverlaps(
  candidate: Session,
  sessions: readonly Session[],
  timeZone: string,
  now: number,
): Occurrence[] {
  const today = getZonedTime(now, timeZone).date;
  const lastDate = candidate.repeatWeekly ? addLocalDays(today, CHECKED_DAY_COUNT) : candidate.date;
  // The candidate's last occurrence can run past midnight.
  const toDate = addLocalDays(lastDate, 1);

  function listActiveOccurrences(expandedSessions: Session[]): Occurrence[] {
    return listUpcomingOccurrences(expandedSessions, timeZone, now, toDate).filter(
      (occurrence) => !occurrence.isCancelled,
    );
  }

  const candidateOccurrences = listActiveOccurrences([candidate]);
  const neighbors = sessions
    .filter((session) => session.id !== candidate.id && isSameSheet(session, candidate))
    .filter((session) => canShareClockTime(session, candidate));
  const overlaps = listActiveOccurrences(neighbors).filter((occurrence) =>
    candidateOccurrences.some((other) => isOverlapping(occurrence, other)),
  );
  return overlaps.filter(
    (overlap) => overlap === overlaps.find(({ session }) => session === overlap.session),
  );
}
