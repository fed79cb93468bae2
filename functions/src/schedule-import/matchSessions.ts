import type { Session } from '@fresh-sheet/domain/schedules/session';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import { groupBy } from '../core/groupBy';

type KeyFunction = (session: Session) => string | null;

function getDayKey({ title, sheetName, repeatWeekly, weekdays, date }: Session): string {
  return [foldText(title), foldText(sheetName ?? ''), repeatWeekly ? weekdays : date].join('/');
}

/**
 * Tried in turn, strictest first. Null never matches. A session that the manager added is claimed
 * only by a row for the same time and season; any other must have come from an import.
 */
const MATCH_KEY_FUNCTIONS: KeyFunction[] = [
  (session) => session.importHash,
  (session) => `${getDayKey(session)}/${session.startMinute}/${session.endDate}`,
  (session) => session.importHash && `${getDayKey(session)}/${session.startMinute}`,
  (session) => session.importHash && getDayKey(session),
];

/** Returns, for each of `fileSessions` that has one, the stored session that it stands for. */
export function matchSessions(
  fileSessions: Session[],
  storedSessions: Session[],
): Map<Session, Session> {
  const matches = new Map<Session, Session>();
  const unmatchedSessions = new Set(storedSessions);

  for (const getKey of MATCH_KEY_FUNCTIONS) {
    const candidatesByKey = groupBy(unmatchedSessions, (session) => [getKey(session)]);
    for (const fileSession of fileSessions.filter((session) => !matches.has(session))) {
      const key = getKey(fileSession);
      const storedSession = key && candidatesByKey.get(key)?.shift();
      if (!storedSession) continue;
      matches.set(fileSession, storedSession);
      unmatchedSessions.delete(storedSession);
    }
  }
  return matches;
}
