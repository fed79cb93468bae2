import { expandSessions, type Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { RefusalError } from '../core/refusalError';
import type { ScheduleState } from './scheduleEdit';

export function requireSession({ rink, sessions }: ScheduleState, sessionId: string): Session {
  const session = sessions.find(({ id }) => id === sessionId);
  if (session) return session;
  throw new RefusalError(
    'session_not_found',
    `sessionId "${sessionId}" not found for rinkId "${rink.id}"`,
  );
}

/** Returns the occurrences that start on `date` and have not ended. */
export function listDayOccurrences(
  { rink, sessions, now }: ScheduleState,
  date: LocalDate,
): Occurrence[] {
  return expandSessions(sessions, rink.timeZone, { fromDate: date, toDate: date }).filter(
    (occurrence) => occurrence.endsAt > now,
  );
}

export function requireOccurrence(
  state: ScheduleState,
  session: Session,
  date: LocalDate,
): Occurrence {
  const [occurrence] = listDayOccurrences({ ...state, sessions: [session] }, date);
  if (occurrence) return occurrence;
  throw new RefusalError(
    'session_not_found',
    `sessionId "${session.id}" has no current occurrence on ${date}`,
  );
}
