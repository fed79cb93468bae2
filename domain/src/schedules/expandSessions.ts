import { MINUTE_MS } from '../time/durations';
import { countDaysBetween, getWeekday, type LocalDate, listLocalDates } from '../time/localDate';
import { getInstant } from '../time/zonedTime';
import type { Session, SessionDetails, SessionTime } from './session';

/** Both dates are rink-local and inclusive. */
export interface DateRange {
  fromDate: LocalDate;
  toDate: LocalDate;
}

/** One date of a session, with that date's exception applied. */
export interface Occurrence extends SessionTime {
  /** Unique within a rink, and unchanged when the occurrence moves to another time that day. */
  key: string;
  session: Session;
  date: LocalDate;
  startsAt: number;
  endsAt: number;
  isCancelled: boolean;
  isRescheduled: boolean;
  /** Why it was cancelled or rescheduled, if the manager said. */
  reason: string | null;
}

/** Returns true when the session's pattern includes `date`, whatever its exceptions say. */
export function isSessionDate(details: SessionDetails, date: LocalDate): boolean {
  if (!details.repeatWeekly) return date === details.date;
  if (date < details.date || (details.endDate !== null && date > details.endDate)) return false;
  return details.weekdays.includes(getWeekday(date));
}

export function getOccurrence(session: Session, date: LocalDate, timeZone: string): Occurrence {
  const exception = session.exceptions[date];
  const { startMinute, durationMinutes } = exception?.time ?? session;
  const startsAt = getInstant(date, startMinute, timeZone);
  return {
    key: `${session.id}_${date}`,
    session,
    date,
    startMinute,
    durationMinutes,
    startsAt,
    endsAt: startsAt + durationMinutes * MINUTE_MS,
    isCancelled: session.cancelled || exception?.status === 'cancelled',
    isRescheduled: exception?.status === 'rescheduled',
    reason: session.cancelled ? session.cancellationReason : (exception?.reason ?? null),
  };
}

/**
 * Returns what `sessions` now hold for an occurrence that was expanded earlier, or null when it is
 * gone. A session with only one date is followed to its new date.
 */
export function findCurrentOccurrence(
  sessions: readonly Session[],
  previous: Occurrence,
  timeZone: string,
): Occurrence | null {
  const session = sessions.find(({ id }) => id === previous.session.id);
  if (!session) return null;
  const date = session.repeatWeekly ? previous.date : session.date;
  return expandSessions([session], timeZone, { fromDate: date, toDate: date })[0] ?? null;
}

/** Returns the occurrences that start within `range`, cancelled ones included, earliest first. */
export function expandSessions(
  sessions: readonly Session[],
  timeZone: string,
  { fromDate, toDate }: DateRange,
): Occurrence[] {
  const rangeDates = listLocalDates(fromDate, countDaysBetween(fromDate, toDate) + 1);

  function listSessionDates(session: Session): LocalDate[] {
    if (session.repeatWeekly) return rangeDates.filter((date) => isSessionDate(session, date));
    return [session.date];
  }

  return sessions
    .filter(({ date, repeatWeekly }) => date <= toDate && (repeatWeekly || date >= fromDate))
    .flatMap((session) =>
      listSessionDates(session)
        .filter((date) => session.exceptions[date]?.status !== 'replaced')
        .map((date) => getOccurrence(session, date, timeZone)),
    )
    .sort((first, second) => first.startsAt - second.startsAt);
}
