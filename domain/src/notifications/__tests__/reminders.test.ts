import fc from 'fast-check';
import { buildCancellation, buildSession } from '../../../../tests/support/sessionBuilders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations';
import { addLocalDays } from '../../time/localDate';
import { buildReminderWindow, getNextDueTime, isInQuietHours, planReminder } from '../reminders';

const TIME_ZONE = 'America/Toronto';
const SESSION_START = Date.parse('2027-01-16T13:00-05:00');
const NOW = SESSION_START - HOUR_MS;
const FOLLOWER = { userId: 'sam', sessionTypes: [] };

describe('isInQuietHours', () => {
  it.each([
    ['06:59', true],
    ['07:00', false],
    ['21:59', false],
    ['22:00', true],
  ])('at %s rink time is %s', (time, expected) => {
    const now = Date.parse(`2027-01-16T${time}-08:00`);

    expect(isInQuietHours(now, 'America/Los_Angeles')).toBe(expected);
  });
});

describe('planReminder', () => {
  const sessions = [buildSession({ id: 'skate' }), buildSession({ id: 'game', type: 'league' })];
  const window = buildReminderWindow(sessions, TIME_ZONE, NOW);

  it.each([
    [24.5, false],
    [24, true],
    [0.5, true],
    [0, false],
  ])('%d hours before the start has a plan: %s', (leadHours, expected) => {
    const leadWindow = buildReminderWindow(
      sessions,
      TIME_ZONE,
      SESSION_START - leadHours * HOUR_MS,
    );

    expect(planReminder(leadWindow, FOLLOWER, null) !== null).toBe(expected);
  });

  it('leaves out a cancelled date', () => {
    const session = buildSession({ exceptions: { '2027-01-16': buildCancellation() } });

    expect(planReminder(buildReminderWindow([session], TIME_ZONE, NOW), FOLLOWER, null)).toBeNull();
  });

  it("keeps only the follower's session types", () => {
    const plan = planReminder(window, { ...FOLLOWER, sessionTypes: ['league'] }, null);

    expect(plan?.occurrences).toMatchObject([{ key: 'game_2027-01-16' }]);
  });

  it('returns null just under 12 hours after the last reminder', () => {
    const state = { userId: 'sam', remindedAt: NOW - 12 * HOUR_MS + 1, occurrenceKeys: [] };

    expect(planReminder(window, FOLLOWER, state)).toBeNull();
  });

  it('leaves out what the last reminder announced', () => {
    const occurrenceKeys = ['game_2027-01-16'];
    const state = { userId: 'sam', remindedAt: NOW - 12 * HOUR_MS, occurrenceKeys };

    const plan = planReminder(window, FOLLOWER, state);

    expect(plan?.occurrences).toMatchObject([{ key: 'skate_2027-01-16' }]);
  });
});

describe('getNextDueTime', () => {
  const now = Date.parse('2027-01-13T12:00-05:00');

  it.each([
    ['24 hours before the next start', [buildSession()], '2027-01-15T13:00'],
    ['07:00 for a start at 23:00', [buildSession({ startMinute: 23 * 60 })], '2027-01-16T07:00'],
    ['a week from now when nothing is coming', [], '2027-01-20T12:00'],
  ])('returns %s', (_description, sessions, expectedTime) => {
    const dueAt = getNextDueTime(buildReminderWindow(sessions, TIME_ZONE, now), FOLLOWER, null);

    expect(dueAt).toBe(Date.parse(`${expectedTime}-05:00`));
  });

  /** Returns the plans of runs every 30 minutes for 12 days that include a clock change. */
  function simulateRuns(sessions, isDueTimeUsed) {
    const startTime = Date.parse('2027-03-08T00:10-05:00');
    const plans = [];
    let dueAt = 0;
    for (let runAt = startTime; runAt < startTime + 12 * DAY_MS; runAt += 30 * MINUTE_MS) {
      if (isDueTimeUsed && runAt < dueAt) continue;
      const window = buildReminderWindow(sessions, TIME_ZONE, runAt);
      const plan = planReminder(window, FOLLOWER, plans.at(-1)?.nextState ?? null);
      if (plan) plans.push(plan);
      dueAt = getNextDueTime(window, FOLLOWER, plans.at(-1)?.nextState ?? null);
    }
    return plans;
  }

  it('skips no reminder that a check in every run would send', () => {
    const sessionArbitrary = fc
      .record({ dayIndex: fc.nat(10), startMinute: fc.nat(24 * 60 - 1) })
      .map(({ dayIndex, startMinute }) =>
        buildSession({ date: addLocalDays('2027-03-09', dayIndex), startMinute }),
      );

    fc.assert(
      fc.property(fc.array(sessionArbitrary, { minLength: 1, maxLength: 30 }), (sessions) => {
        expect(simulateRuns(sessions, true)).toEqual(simulateRuns(sessions, false));
      }),
      { seed: 2027, numRuns: 15 },
    );
  });
});
