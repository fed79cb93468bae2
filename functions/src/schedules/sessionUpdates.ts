import type { Session, SessionException } from '@fresh-sheet/domain/schedules/session';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';

/** Returns `sessions` with `updates` in place of those that have their ids. New ids are appended. */
export function upsertSessions(sessions: Session[], updates: Session[]): Session[] {
  return [...new Map([...sessions, ...updates].map((session) => [session.id, session])).values()];
}

/** Returns `session` with the manager's `exception` on `date`. Null removes the date's exception. */
export function setException(
  session: Session,
  date: LocalDate,
  exception: Omit<SessionException, 'isImported'> | null,
): Session {
  const exceptions = { ...session.exceptions };
  if (exception) exceptions[date] = { ...exception, isImported: false };
  else delete exceptions[date];
  return { ...session, exceptions };
}
