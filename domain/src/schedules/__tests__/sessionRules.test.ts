import { buildSession, buildSessionDetails } from '../../../../tests/support/sessionBuilders';
import { AGE_GROUPS, formatAgeRange, isOpenToAgeGroup } from '../ageRange';
import { getRinkTimeLabel } from '../rinkTime';
import type { Session, SessionDetails } from '../session';
import { sessionDetailsSchema } from '../sessionFields';
import { formatTimeRange } from '../sessionFormat';
import { findOverlaps } from '../sessionOverlaps';

const NOW = Date.parse('2027-01-08T12:00-05:00');

describe.each([
  [null, null, null, ['child', 'teen', 'adult']],
  [0, null, 'All ages', ['child', 'teen', 'adult']],
  [null, 12, '12 and under', ['child']],
  [13, 18, 'Ages 13–18', ['teen']],
  [18, null, '18+', ['adult']],
])('ages %s to %s', (minAge, maxAge, expectedText, expectedGroups) => {
  it(`read as ${expectedText}`, () => {
    expect(formatAgeRange({ minAge, maxAge })).toBe(expectedText);
  });

  it(`admit ${expectedGroups}`, () => {
    expect(AGE_GROUPS.filter((group) => isOpenToAgeGroup({ minAge, maxAge }, group))).toEqual(
      expectedGroups,
    );
  });
});

it.each([
  [18 * 60, 80, '6:00 – 7:20 PM'],
  [23 * 60 + 15, 90, '11:15 PM – 12:45 AM'],
])('formats minute %i for %i minutes as %s', (startMinute, durationMinutes, expected) => {
  expect(formatTimeRange({ startMinute, durationMinutes })).toBe(expected);
});

it.each([
  ['America/Los_Angeles', 'Rink time, 3 h behind you'],
  ['America/St_Johns', 'Rink time, 1 h 30 min ahead of you'],
  ['America/Detroit', null],
])('labels %s, seen from Toronto, as %s', (timeZone, expected) => {
  expect(getRinkTimeLabel(timeZone, NOW, -300)).toBe(expected);
});

it.each<[string, Partial<SessionDetails>]>([
  ['Choose at least one day.', { repeatWeekly: true, weekdays: [] }],
  [
    'The end date is before the first session.',
    { repeatWeekly: true, weekdays: ['tue'], endDate: '2027-01-18' },
  ],
  ["The oldest age can't be below the youngest.", { minAge: 12, maxAge: 6 }],
  ['A session lasts at most 24 hours.', { durationMinutes: 1441 }],
  ['Choose a date from 2000 to 2099.', { date: '9999-12-31' }],
])('rejects details with "%s"', (message, overrides) => {
  const { error } = sessionDetailsSchema.safeParse(buildSessionDetails(overrides));

  expect(error?.issues).toMatchObject([{ message }]);
});

describe('a series on Saturdays from 23:00 to 00:30 on Pad A', () => {
  const candidate = buildSession({
    sheetName: 'Pad A',
    startMinute: 23 * 60,
    durationMinutes: 90,
    repeatWeekly: true,
    weekdays: ['sat'],
  });

  it.each<[number, string, Partial<Session>]>([
    [1, 'a later Saturday', { date: '2027-03-06' }],
    [1, 'Sunday at midnight', { date: '2027-01-17', startMinute: 0 }],
    [0, 'a session that ends at 23:00', { startMinute: 22 * 60 }],
    [0, 'another sheet', { sheetName: 'Pad B' }],
    [0, 'a cancelled session', { cancelled: true }],
    [0, 'its own stored version', { id: candidate.id }],
  ])('has %i overlaps with %s', (expectedCount, _description, overrides) => {
    const session = buildSession({ sheetName: 'pad a', startMinute: 23 * 60, ...overrides });

    expect(findOverlaps(candidate, [session], 'America/Toronto', NOW)).toHaveLength(expectedCount);
  });
});
