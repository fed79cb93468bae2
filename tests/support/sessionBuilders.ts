import {
  createSession,
  type Session,
  type SessionDetails,
  type SessionException,
} from '@fresh-sheet/domain/schedules/session';

let sessionCount = 0;

/** Returns a one-hour open skate at 13:00 on Saturday 2027-01-16. */
export function buildSessionDetails(overrides: Partial<SessionDetails> = {}): SessionDetails {
  return {
    type: 'open_skate',
    title: 'Open skate',
    sheetName: null,
    minAge: null,
    maxAge: null,
    priceNote: null,
    date: '2027-01-16',
    startMinute: 13 * 60,
    durationMinutes: 60,
    repeatWeekly: false,
    weekdays: [],
    endDate: null,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  sessionCount += 1;
  return { ...createSession(`session-${sessionCount}`, buildSessionDetails()), ...overrides };
}

export function buildCancellation(reason: string | null = null): SessionException {
  return { status: 'cancelled', time: null, reason, isImported: false };
}
