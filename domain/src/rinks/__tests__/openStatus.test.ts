import { buildDailyHours, buildWeeklyHours } from '../../../../tests/support/directoryBuilders';
import { getZonedTime, type ZonedTime } from '../../time/zonedTime';
import type { OpenInterval } from '../hours';
import { createOpenTest, getOpenStatus } from '../openStatus';

function buildInterval(openHour: number, closeHour: number): OpenInterval {
  return { openMinute: openHour * 60, closeMinute: closeHour * 60 };
}

/** 2027-01-04 is a Monday. */
function parseRinkTime(wallClockTime: string): ZonedTime {
  return getZonedTime(Date.parse(`${wallClockTime}-05:00`), 'America/Toronto');
}

describe('getOpenStatus', () => {
  const mondayHours = buildWeeklyHours({ mon: [buildInterval(9, 22)] });

  it('is open from the opening minute', () => {
    const status = getOpenStatus(mondayHours, parseRinkTime('2027-01-04T09:00'));

    expect(status).toEqual({ isOpen: true, detail: 'until 10:00 PM' });
  });

  it('gives only the time when the rink opens later today', () => {
    const status = getOpenStatus(mondayHours, parseRinkTime('2027-01-04T08:59'));

    expect(status).toEqual({ isOpen: false, detail: 'until 9:00 AM' });
  });

  it('is closed from the closing minute until the same weekday of the next week', () => {
    const status = getOpenStatus(mondayHours, parseRinkTime('2027-01-04T22:00'));

    expect(status).toEqual({ isOpen: false, detail: 'until Mon 9:00 AM' });
  });

  it('is closed between two intervals of one day, whatever their stored order', () => {
    const hours = buildWeeklyHours({ mon: [buildInterval(17, 21), buildInterval(9, 12)] });

    const status = getOpenStatus(hours, parseRinkTime('2027-01-04T13:00'));

    expect(status).toEqual({ isOpen: false, detail: 'until 5:00 PM' });
  });

  it("is open early on Monday during Sunday's overnight interval", () => {
    const hours = buildWeeklyHours({ sun: [buildInterval(18, 25)] });

    const status = getOpenStatus(hours, parseRinkTime('2027-01-04T00:30'));

    expect(status).toEqual({ isOpen: true, detail: 'until 1:00 AM' });
  });

  it('joins intervals that meet at midnight', () => {
    const hours = buildWeeklyHours({ mon: [buildInterval(18, 24)], tue: [buildInterval(0, 2)] });

    const status = getOpenStatus(hours, parseRinkTime('2027-01-04T23:00'));

    expect(status).toEqual({ isOpen: true, detail: 'until 2:00 AM' });
  });

  it('gives no closing time for a rink that never closes', () => {
    const hours = buildDailyHours(0, 24 * 60);

    const status = getOpenStatus(hours, parseRinkTime('2027-01-10T23:59'));

    expect(status).toEqual({ isOpen: true, detail: '24 hours' });
  });

  it('gives no opening time for a rink that never opens', () => {
    const status = getOpenStatus(buildWeeklyHours({}), parseRinkTime('2027-01-04T12:00'));

    expect(status).toEqual({ isOpen: false, detail: '' });
  });
});

describe('createOpenTest', () => {
  const hours = buildWeeklyHours({ sun: [buildInterval(18, 25)], mon: [buildInterval(9, 22)] });

  it.each([
    ['2027-01-04T00:59', true],
    ['2027-01-04T01:00', false],
    ['2027-01-04T08:59', false],
    ['2027-01-04T09:00', true],
    ['2027-01-04T22:00', false],
    ['2027-01-05T12:00', false],
  ])('at %s returns %s', (wallClockTime, expected) => {
    expect(createOpenTest(parseRinkTime(wallClockTime))(hours)).toBe(expected);
  });

  it('is still open in Vancouver at 23:00 Toronto time', () => {
    const rinkTime = getZonedTime(Date.parse('2027-01-04T23:00-05:00'), 'America/Vancouver');

    expect(createOpenTest(rinkTime)(hours)).toBe(true);
  });
});
