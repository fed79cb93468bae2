import { addLocalDays, countDaysBetween, getWeekday, localDateSchema } from '../localDate';

it('adds days across a year boundary', () => {
  expect(addLocalDays('2026-12-30', 3)).toBe('2027-01-02');
});

it('counts whole days across a clock change', () => {
  expect(countDaysBetween('2027-03-09', '2027-03-16')).toBe(7);
});

it.each([
  ['2027-01-10', 'sun'],
  ['2027-01-11', 'mon'],
  ['2027-01-16', 'sat'],
])('returns the weekday of %s', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});

it('rejects a date that does not exist', () => {
  expect(localDateSchema.safeParse('2027-02-29').success).toBe(false);
});
