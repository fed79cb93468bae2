import type { LocalDate } from '../time/localDate';
import { expandSessions, type Occurrence } from './expandSessions';
import type { Session } from './session';

interface DayClosure {
  /** True when the day has sessions left and each was cancelled for that date. */
  isClosed: boolean;
  /** The occurrences that closing the day would cancel. */
  activeOccurrences: Occurrence[];
}

export function getDayClosure(
  sessions: readonly Session[],
  timeZone: string,
  date: LocalDate,
  now: number,
): DayClosure {
  const remaining = expandSessions(sessions, timeZone, { fromDate: date, toDate: date }).filter(
    ({ session, endsAt }) => !session.cancelled && endsAt > now,
  );
  const activeOccurrences = remaining.filter((occurrence) => !occurrence.isCancelled);
  const isClosed = remaining.length > 0 && activeOccurrences.length === 0;

  return { isClosed, activeOccurrences };
}
