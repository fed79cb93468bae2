import { expandSessions, type Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import {
  buildCancellation,
  buildSession,
  buildSessionDetails,
} from '../../../../tests/support/sessionBuilders';
import { cancelSession, closeDay, reopenDay, restoreSession } from '../cancellationEdits';
import type { EditResult, ScheduleState } from '../scheduleEdit';
import { deleteSession, rescheduleOccurrence, saveSession } from '../sessionEdits';

const RINK = { id: 'rink-1', timeZone: 'America/Toronto' };
const TARGET = { rinkId: RINK.id, sessionId: 'tuesdays', reason: null };
const DETAILS = buildSessionDetails({
  title: 'Stick & puck',
  date: '2027-03-09',
  startMinute: 19 * 60,
  repeatWeekly: true,
  weekdays: ['tue'],
  endDate: '2027-03-16',
});
const SERIES = buildSession({ id: 'tuesdays', ...DETAILS });
const LATER_TIME = { startMinute: 20 * 60, durationMinutes: 90 };

function buildState(sessions: Session[]): ScheduleState {
  return { rink: RINK, sessions, now: Date.parse('2027-03-01T12:00-05:00') };
}

function listOccurrences({ sessions }: EditResult): Occurrence[] {
  return expandSessions(sessions, RINK.timeZone, { fromDate: '2027-03-01', toDate: '2027-03-31' });
}

function buildRefusalMatcher(errorCode: string): Error {
  return expect.objectContaining({ details: { errorCode } });
}

describe('saveSession', () => {
  it('announces a new series', () => {
    expect(saveSession(buildState([]), { ...TARGET, details: DETAILS }).announcement).toEqual({
      summary: 'Stick & puck (Tuesdays, 7:00 – 8:00 PM) was added.',
      isCancellation: false,
      date: '2027-03-09',
    });
  });

  it('keeps one cancelled date cancelled after the series moves by 30 minutes', () => {
    const state = buildState([{ ...SERIES, exceptions: { '2027-03-16': buildCancellation() } }]);

    const result = saveSession(state, { ...TARGET, details: { ...DETAILS, startMinute: 1170 } });

    expect(listOccurrences(result)).toMatchObject([
      { startMinute: 1170, isCancelled: false },
      { startMinute: 1170, isCancelled: true },
    ]);
  });

  it('refuses a session that has already ended', () => {
    const details = buildSessionDetails({ date: '2027-02-28' });

    expect(() => saveSession(buildState([]), { ...TARGET, details })).toThrow(
      buildRefusalMatcher('session_ended'),
    );
  });
});

describe('deleteSession', () => {
  it('announces a cancellation', () => {
    expect(deleteSession(buildState([SERIES]), TARGET)).toEqual({
      sessions: [],
      announcement: {
        summary: 'Stick & puck (Tuesdays, 7:00 – 8:00 PM) is off the schedule.',
        isCancellation: true,
        date: null,
      },
    });
  });

  it('accepts a retry', () => {
    expect(deleteSession(buildState([]), TARGET)).toEqual({ sessions: [], announcement: null });
  });
});

describe('rescheduleOccurrence', () => {
  const request = { ...TARGET, date: '2027-03-16', time: LATER_TIME };

  it('moves only the given date', () => {
    expect(listOccurrences(rescheduleOccurrence(buildState([SERIES]), request))).toMatchObject([
      { startMinute: 1140, isRescheduled: false },
      { startMinute: 1200, durationMinutes: 90, isRescheduled: true },
    ]);
  });

  it('removes the exception when the date returns to its usual time', () => {
    const { sessions } = rescheduleOccurrence(buildState([SERIES]), request);
    const time = { startMinute: 1140, durationMinutes: 60 };

    expect(rescheduleOccurrence(buildState(sessions), { ...request, time }).sessions).toEqual([
      SERIES,
    ]);
  });

  it('refuses a date that the session does not have', () => {
    expect(() =>
      rescheduleOccurrence(buildState([SERIES]), { ...request, date: '2027-03-17' }),
    ).toThrow(buildRefusalMatcher('session_not_found'));
  });
});

describe('cancellations', () => {
  const dateTarget = { ...TARGET, date: '2027-03-16' };

  it('announces a cancelled date with its reason', () => {
    expect(
      cancelSession(buildState([SERIES]), { ...dateTarget, reason: 'Tournament' }).announcement,
    ).toEqual({
      summary: 'Stick & puck on Tue, Mar 16 at 7:00 PM is cancelled: Tournament',
      isCancellation: true,
      date: '2027-03-16',
    });
  });

  it('restores a rescheduled date at its rescheduled time', () => {
    const moved = rescheduleOccurrence(buildState([SERIES]), { ...dateTarget, time: LATER_TIME });
    const cancelled = cancelSession(buildState(moved.sessions), dateTarget);

    const restored = restoreSession(buildState(cancelled.sessions), dateTarget);

    expect(listOccurrences(restored)[1]).toMatchObject({ startMinute: 1200, isCancelled: false });
  });

  it('restores a series without the date that was cancelled by itself', () => {
    const dateCancelled = cancelSession(buildState([SERIES]), dateTarget);
    const seriesCancelled = cancelSession(buildState(dateCancelled.sessions), TARGET);

    const restored = restoreSession(buildState(seriesCancelled.sessions), TARGET);

    expect(listOccurrences(restored)).toMatchObject([
      { isCancelled: false },
      { isCancelled: true },
    ]);
  });

  it('closes every session of one day and no other', () => {
    const state = buildState([SERIES, buildSession({ date: '2027-03-16' })]);

    expect(listOccurrences(closeDay(state, dateTarget))).toMatchObject([
      { date: '2027-03-09', isCancelled: false },
      { date: '2027-03-16', isCancelled: true },
      { date: '2027-03-16', isCancelled: true },
    ]);
  });

  it('reopens a closed day', () => {
    const { sessions } = closeDay(buildState([SERIES]), dateTarget);

    expect(reopenDay(buildState(sessions), dateTarget).sessions).toEqual([SERIES]);
  });
});
