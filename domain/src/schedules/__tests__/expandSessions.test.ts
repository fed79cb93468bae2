import fc from 'fast-check';
import { buildCancellation, buildSession } from '../../../../tests/support/sessionBuilders';
import { addLocalDays, WEEKDAYS } from '../../time/localDate';
import { getZonedTime } from '../../time/zonedTime';
import { expandSessions, type Occurrence } from '../expandSessions';

const TORONTO = 'America/Toronto';
const MARCH = { fromDate: '2027-03-01', toDate: '2027-03-31' };
const TUESDAYS = buildSession({
  date: '2027-03-09',
  startMinute: 19 * 60,
  repeatWeekly: true,
  weekdays: ['tue'],
  endDate: '2027-03-16',
});

function listStarts(occurrences: Occurrence[]): string[] {
  return occurrences.map(({ startsAt }) => new Date(startsAt).toISOString());
}

it('keeps a weekly session at 19:00 across a clock change', () => {
  expect(listStarts(expandSessions([TUESDAYS], TORONTO, MARCH))).toEqual([
    '2027-03-10T00:00:00.000Z',
    '2027-03-16T23:00:00.000Z',
  ]);
});

it.each([
  ['America/Vancouver', '2027-01-16T20:00:00.000Z'],
  ['America/Edmonton', '2027-01-16T19:00:00.000Z'],
  ['America/Winnipeg', '2027-01-16T18:00:00.000Z'],
])('starts 13:00 in %s at %s', (timeZone, expectedStart) => {
  const session = buildSession({ date: '2027-01-16', startMinute: 13 * 60 });
  const range = { fromDate: '2027-01-16', toDate: '2027-01-16' };

  expect(listStarts(expandSessions([session], timeZone, range))).toEqual([expectedStart]);
});

it('marks only the cancelled date, with its reason', () => {
  const session = { ...TUESDAYS, exceptions: { '2027-03-16': buildCancellation('Tournament') } };

  expect(expandSessions([session], TORONTO, MARCH)).toMatchObject([
    { isCancelled: false, reason: null },
    { isCancelled: true, reason: 'Tournament' },
  ]);
});

it('marks every date of a cancelled series', () => {
  expect(expandSessions([{ ...TUESDAYS, cancelled: true }], TORONTO, MARCH)).toMatchObject([
    { isCancelled: true },
    { isCancelled: true },
  ]);
});

describe('properties', () => {
  const PARAMETERS = { seed: 20_270_309, numRuns: 200 };
  const dateArbitrary = fc.nat(400).map((dayCount) => addLocalDays('2027-01-01', dayCount));
  const zoneArbitrary = fc.constantFrom(
    TORONTO,
    'America/Vancouver',
    'America/St_Johns',
    'America/Phoenix',
    'America/Anchorage',
  );
  const sessionArbitrary = fc
    .record({
      date: dateArbitrary,
      // A clock change skips the hour from 02:00.
      startMinute: fc.nat(1439).filter((minute) => minute < 120 || minute >= 180),
      durationMinutes: fc.integer({ min: 5, max: 1440 }),
      repeatWeekly: fc.boolean(),
      weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
      endDate: fc.option(dateArbitrary),
    })
    .map(buildSession);
  const caseArbitrary = fc
    .record({
      sessions: fc.array(sessionArbitrary, { maxLength: 6 }),
      timeZone: zoneArbitrary,
      fromDate: dateArbitrary,
      dayCount: fc.nat(60),
    })
    .map(({ sessions, timeZone, fromDate, dayCount }) => {
      const range = { fromDate, toDate: addLocalDays(fromDate, dayCount) };
      return { sessions, timeZone, range, occurrences: expandSessions(sessions, timeZone, range) };
    });

  it('starts every occurrence at the rink-local time of its session', () => {
    const property = fc.property(caseArbitrary, ({ occurrences, timeZone }) => {
      for (const { startsAt, date, session } of occurrences) {
        expect(getZonedTime(startsAt, timeZone)).toMatchObject({
          date,
          minuteOfDay: session.startMinute,
        });
      }
    });
    fc.assert(property, PARAMETERS);
  });

  it('sorts occurrences by start', () => {
    const property = fc.property(caseArbitrary, ({ occurrences }) => {
      expect(listStarts(occurrences)).toEqual(listStarts(occurrences).sort());
    });
    fc.assert(property, PARAMETERS);
  });

  it('gives two adjoining ranges the same occurrences as their union', () => {
    const property = fc.property(caseArbitrary, ({ sessions, timeZone, range, occurrences }) => {
      const toDate = addLocalDays(range.toDate, 10);
      const nextRange = { fromDate: addLocalDays(range.toDate, 1), toDate };

      expect([...occurrences, ...expandSessions(sessions, timeZone, nextRange)]).toEqual(
        expandSessions(sessions, timeZone, { ...range, toDate }),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  it('yields each weekday of an endless series once in any seven days', () => {
    const property = fc.property(
      sessionArbitrary,
      zoneArbitrary,
      fc.nat(400),
      (session, timeZone, dayOffset) => {
        const series = { ...session, repeatWeekly: true, endDate: null };
        const fromDate = addLocalDays(series.date, dayOffset);
        const week = expandSessions([series], timeZone, {
          fromDate,
          toDate: addLocalDays(fromDate, 6),
        });
        const weekdays = week.map(({ startsAt }) => getZonedTime(startsAt, timeZone).weekday);

        expect(weekdays.sort()).toEqual([...series.weekdays].sort());
      },
    );
    fc.assert(property, PARAMETERS);
  });
});
