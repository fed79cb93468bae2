import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import type {
  cancelSessionContract,
  closeDayContract,
  reopenDayContract,
  restoreSessionContract,
} from '@fresh-sheet/domain/schedules/scheduleContracts';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import { RefusalError } from '../core/refusalError';
import {
  announceCancellation,
  announceChange,
  describeOccurrence,
  describeSession,
} from './announcements';
import type { EditResult, ScheduleState } from './scheduleEdit';
import { listDayOccurrences, requireOccurrence, requireSession } from './sessionLookup';
import { setException, upsertSessions } from './sessionUpdates';

/** Returns the date that a request means, or null for a whole series. A single session has one. */
function getTargetDate(session: Session, requestedDate?: LocalDate | null): LocalDate | null {
  return requestedDate ?? (session.repeatWeekly || session.cancelled ? null : session.date);
}

function cancelOccurrence({ session, date }: Occurrence, reason: string | null): Session {
  const time = session.exceptions[date]?.time ?? null;
  return setException(session, date, { status: 'cancelled', time, reason });
}

/** A date that was rescheduled before its cancellation returns at the rescheduled time. */
function restoreOccurrence({ session, date }: Occurrence): Session {
  const exception = session.exceptions[date];
  if (exception?.status !== 'cancelled') return session;
  const { time } = exception;
  return setException(session, date, time && { status: 'rescheduled', time, reason: null });
}

export function cancelSession(
  state: ScheduleState,
  { sessionId, date, reason }: CallableRequest<typeof cancelSessionContract>,
): EditResult {
  const session = requireSession(state, sessionId);
  const targetDate = getTargetDate(session, date);
  if (targetDate === null) {
    const cancelledSeries = { ...session, cancelled: true, cancellationReason: reason };
    return {
      sessions: upsertSessions(state.sessions, [cancelledSeries]),
      announcement: announceCancellation(`${describeSession(session)} is cancelled`, { reason }),
    };
  }

  const occurrence = requireOccurrence(state, session, targetDate);
  return {
    sessions: upsertSessions(state.sessions, [cancelOccurrence(occurrence, reason)]),
    announcement: announceCancellation(`${describeOccurrence(occurrence)} is cancelled`, {
      reason,
      date: targetDate,
    }),
  };
}

export function restoreSession(
  state: ScheduleState,
  { sessionId, date }: CallableRequest<typeof restoreSessionContract>,
): EditResult {
  const session = requireSession(state, sessionId);
  const targetDate = getTargetDate(session, date);
  if (targetDate === null) {
    const restoredSeries = { ...session, cancelled: false, cancellationReason: null };
    return {
      sessions: upsertSessions(state.sessions, [restoredSeries]),
      announcement: announceChange(`${describeSession(session)} is back on`),
    };
  }
  if (session.cancelled) {
    throw new RefusalError('session_cancelled', `sessionId "${sessionId}" is cancelled as a whole`);
  }

  const occurrence = requireOccurrence(state, session, targetDate);
  return {
    sessions: upsertSessions(state.sessions, [restoreOccurrence(occurrence)]),
    announcement: announceChange(`${describeOccurrence(occurrence)} is back on`, {
      date: targetDate,
    }),
  };
}

export function closeDay(
  state: ScheduleState,
  { date, reason }: CallableRequest<typeof closeDayContract>,
): EditResult {
  const cancelledSessions = listDayOccurrences(state, date)
    .filter((occurrence) => !occurrence.isCancelled)
    .map((occurrence) => cancelOccurrence(occurrence, reason));
  const clause = `All sessions on ${formatLocalDate(date)} are cancelled`;
  return {
    sessions: upsertSessions(state.sessions, cancelledSessions),
    announcement: announceCancellation(clause, { reason, date }),
  };
}

export function reopenDay(
  state: ScheduleState,
  { date }: CallableRequest<typeof reopenDayContract>,
): EditResult {
  const restoredSessions = listDayOccurrences(state, date).map(restoreOccurrence);
  return {
    sessions: upsertSessions(state.sessions, restoredSessions),
    announcement: announceChange(`Sessions on ${formatLocalDate(date)} are back on`, { date }),
  };
}
