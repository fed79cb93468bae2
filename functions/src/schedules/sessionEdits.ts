import { isDeepStrictEqual } from 'node:util';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { getOccurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import type {
  deleteSessionContract,
  rescheduleOccurrenceContract,
  saveSessionContract,
} from '@fresh-sheet/domain/schedules/scheduleContracts';
import { createSession, type Session } from '@fresh-sheet/domain/schedules/session';
import { formatTimeRange } from '@fresh-sheet/domain/schedules/sessionFormat';
import { hasSessionEnded } from '@fresh-sheet/domain/schedules/upcomingOccurrences';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import { RefusalError } from '../core/refusalError';
import { announceCancellation, announceChange, describeSession } from './announcements';
import { pruneExceptions } from './pruneSessions';
import type { EditResult, ScheduleState } from './scheduleEdit';
import { requireOccurrence, requireSession } from './sessionLookup';
import { setException, upsertSessions } from './sessionUpdates';

type RescheduleRequest = CallableRequest<typeof rescheduleOccurrenceContract>;

/** Exceptions are keyed by date, so a cancelled date stays cancelled when the time changes. */
export function saveSession(
  { rink, sessions, now }: ScheduleState,
  { sessionId, details, reason }: CallableRequest<typeof saveSessionContract>,
): EditResult {
  const storedSession = sessions.find(({ id }) => id === sessionId);
  const session = storedSession
    ? pruneExceptions({ ...storedSession, ...details }, rink.timeZone, now)
    : createSession(sessionId, details);
  if (hasSessionEnded(session, rink.timeZone, now)) {
    throw new RefusalError('session_ended', `sessionId "${sessionId}" would end before ${now}`);
  }

  const clause = `${describeSession(session)} ${storedSession ? 'has changed' : 'was added'}`;
  return {
    sessions: upsertSessions(sessions, [session]),
    announcement: announceChange(clause, { reason, date: session.date }),
  };
}

export function deleteSession(
  { sessions }: ScheduleState,
  { sessionId }: CallableRequest<typeof deleteSessionContract>,
): EditResult {
  const session = sessions.find(({ id }) => id === sessionId);
  if (!session) return { sessions, announcement: null };

  return {
    sessions: sessions.filter(({ id }) => id !== sessionId),
    // Followers were already told about a cancelled session.
    announcement: session.cancelled
      ? null
      : announceCancellation(`${describeSession(session)} is off the schedule`),
  };
}

function setDateTime(session: Session, { date, time, reason }: RescheduleRequest): Session {
  const movedSession = { ...session, ...time };
  if (!session.repeatWeekly) return movedSession;
  const isUsualTime = isDeepStrictEqual(movedSession, session);
  return setException(session, date, isUsualTime ? null : { status: 'rescheduled', time, reason });
}

export function rescheduleOccurrence(state: ScheduleState, request: RescheduleRequest): EditResult {
  const { sessionId, date, time, reason } = request;
  const session = requireSession(state, sessionId);
  if (requireOccurrence(state, session, date).isCancelled) {
    throw new RefusalError('session_cancelled', `sessionId "${sessionId}" is cancelled on ${date}`);
  }

  const movedSession = setDateTime(session, request);
  if (getOccurrence(movedSession, date, state.rink.timeZone).endsAt <= state.now) {
    throw new RefusalError('session_ended', `time on ${date} would end before ${state.now}`);
  }

  const clause = `${session.title} on ${formatLocalDate(date)} now runs ${formatTimeRange(time)}`;
  return {
    sessions: upsertSessions(state.sessions, [movedSession]),
    announcement: announceChange(clause, { reason, date }),
  };
}
