import { isSessionDate } from '@fresh-sheet/domain/schedules/expandSessions';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { hasSessionEnded } from '@fresh-sheet/domain/schedules/upcomingOccurrences';
import { addLocalDays } from '@fresh-sheet/domain/time/localDate';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';

/** Drops the exceptions for dates that have passed or that the session no longer has. */
export function pruneExceptions(session: Session, timeZone: string, now: number): Session {
  // Yesterday's occurrence can still be running.
  const yesterday = addLocalDays(getZonedTime(now, timeZone).date, -1);
  const currentEntries = Object.entries(session.exceptions).filter(
    ([date]) => date >= yesterday && isSessionDate(session, date),
  );
  return { ...session, exceptions: Object.fromEntries(currentEntries) };
}

/** Returns the sessions that have not ended, with only their current exceptions. */
export function pruneSessions(sessions: Session[], timeZone: string, now: number): Session[] {
  return sessions
    .filter((session) => !hasSessionEnded(session, timeZone, now))
    .map((session) => pruneExceptions(session, timeZone, now));
}
