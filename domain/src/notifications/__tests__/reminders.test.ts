import { buildCancellation, buildSession } from '../../../../tests/support/sessionBuilders';
import { HOUR_MS } from '../../time/durations';
import { isInQuietHours, listDueOccurrences, planReminder } from '../reminders';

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

describe('listDueOccurrences', () => {
  it.each([
    [24.5, 0],
    [24, 1],
    [0.5, 1],
    [0, 0],
  ])('%d hours before the start lists %d', (leadHours, expectedCount) => {
    const now = SESSION_START - leadHours * HOUR_MS;

    expect(listDueOccurrences([buildSession()], TIME_ZONE, now)).toHaveLength(expectedCount);
  });

  it('leaves out a cancelled date', () => {
    const session = buildSession({ exceptions: { '2027-01-16': buildCancellation() } });

    expect(listDueOccurrences([session], TIME_ZONE, NOW)).toEqual([]);
  });
});

describe('planReminder', () => {
  const sessions = [buildSession({ id: 'skate' }), buildSession({ id: 'game', type: 'league' })];
  const dueOccurrences = listDueOccurrences(sessions, TIME_ZONE, NOW);

  it("keeps only the follower's session types", () => {
    const plan = planReminder(dueOccurrences, { ...FOLLOWER, sessionTypes: ['league'] }, null, NOW);

    expect(plan?.occurrences).toMatchObject([{ key: 'game_2027-01-16' }]);
  });

  it('returns null just under 12 hours after the last reminder', () => {
    const state = { userId: 'sam', remindedAt: NOW - 12 * HOUR_MS + 1, occurrenceKeys: [] };

    expect(planReminder(dueOccurrences, FOLLOWER, state, NOW)).toBeNull();
  });

  it('leaves out what the last reminder announced', () => {
    const occurrenceKeys = ['game_2027-01-16'];
    const state = { userId: 'sam', remindedAt: NOW - 12 * HOUR_MS, occurrenceKeys };

    const plan = planReminder(dueOccurrences, FOLLOWER, state, NOW);

    expect(plan?.occurrences).toMatchObject([{ key: 'skate_2027-01-16' }]);
  });
});
