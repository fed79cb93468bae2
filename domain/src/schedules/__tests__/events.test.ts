import { buildRink } from '../../../../tests/support/builders';
import { buildSession } from '../../../../tests/support/sessionBuilders';
import {
  findEventAfter,
  findUpNextEvent,
  groupEvents,
  listDayEvents,
  type RinkEvent,
} from '../events';
import { getWeekRange } from '../scheduleWeek';
import { hasSessionEnded, listNextOccurrences } from '../upcomingOccurrences';

const rink = buildRink({ timeZone: 'America/Toronto' });
const SATURDAY_NOON = {
  date: '2027-01-16',
  today: '2027-01-16',
  now: Date.parse('2027-01-16T12:00-05:00'),
};

function getTitle(event: RinkEvent | null): string | undefined {
  return event?.occurrence.session.title;
}

describe('a Sunday session from 23:15 to 00:45', () => {
  const session = buildSession({
    date: '2027-01-17',
    startMinute: 23 * 60 + 15,
    durationMinutes: 90,
  });

  it('is on now at 00:15 on Monday', () => {
    const day = {
      date: '2027-01-18',
      today: '2027-01-18',
      now: Date.parse('2027-01-18T00:15-05:00'),
    };

    const events = listDayEvents([{ rink, sessions: [session] }], day);

    expect(groupEvents(events, day)).toMatchObject([{ title: 'On now' }]);
  });

  it.each([
    ['00:44', false],
    ['00:45', true],
  ])('at %s has ended: %s', (time, expected) => {
    expect(hasSessionEnded(session, rink.timeZone, Date.parse(`2027-01-18T${time}-05:00`))).toBe(
      expected,
    );
  });
});

describe("today's events", () => {
  const sessions = [
    buildSession({ title: 'Evening', startMinute: 19 * 60 }),
    buildSession({ title: 'Ended', startMinute: 9 * 60 }),
    buildSession({ title: 'Running', startMinute: 11 * 60 + 30 }),
    buildSession({ title: 'Cancelled', startMinute: 13 * 60, cancelled: true }),
  ];
  const events = listDayEvents([{ rink, sessions }], SATURDAY_NOON);

  it('are those that have not ended, earliest first', () => {
    expect(events.map(getTitle)).toEqual(['Running', 'Cancelled', 'Evening']);
  });

  it('are grouped by part of the day', () => {
    const sections = groupEvents(events, SATURDAY_NOON);

    expect(sections.map(({ title }) => title)).toEqual(['On now', 'This afternoon', 'Tonight']);
  });

  it('have neither a running nor a cancelled one up next', () => {
    expect(getTitle(findUpNextEvent(events, SATURDAY_NOON))).toBe('Evening');
  });
});

it('finds the next event past cancelled dates, months ahead', () => {
  const sessions = [
    buildSession({ date: '2027-01-17', cancelled: true }),
    buildSession({ title: 'Season opener', date: '2027-10-02' }),
  ];

  expect(getTitle(findEventAfter([{ rink, sessions }], '2027-01-16'))).toBe('Season opener');
});

it('lists the next five dates of a weekly session', () => {
  const session = buildSession({ repeatWeekly: true, weekdays: ['sat'] });

  const occurrences = listNextOccurrences([session], rink.timeZone, SATURDAY_NOON.now, 5);

  expect(occurrences.map(({ date }) => date)).toEqual([
    '2027-01-16',
    '2027-01-23',
    '2027-01-30',
    '2027-02-06',
    '2027-02-13',
  ]);
});

it('counts weeks from today', () => {
  expect(getWeekRange('2027-01-17', '2027-01-08')).toEqual({
    fromDate: '2027-01-15',
    toDate: '2027-01-21',
  });
});
