import { formatClockTime, formatDuration, formatRelativeTime } from '../timeFormat';

it.each([
  [0, '12:00 AM'],
  [720, '12:00 PM'],
  [1265, '9:05 PM'],
  [1485, '12:45 AM'],
])('formats minute %d of the day as %s', (minuteOfDay, expected) => {
  expect(formatClockTime(minuteOfDay)).toBe(expected);
});

it.each([
  [45, '45 min'],
  [60, '1 h'],
  [80, '1 h 20 min'],
])('formats a duration of %d minutes as %s', (durationMinutes, expected) => {
  expect(formatDuration(durationMinutes)).toBe(expected);
});

it.each([
  ['2027-01-08T12:00:30Z', 'just now'],
  ['2027-01-08T11:59:01Z', 'just now'],
  ['2027-01-08T11:35:00Z', '25 min ago'],
  ['2027-01-08T09:10:00Z', '2 h ago'],
  ['2027-01-07T11:00:00Z', '1 day ago'],
  ['2027-01-05T11:00:00Z', '3 days ago'],
  ['2026-11-20T11:00:00Z', 'Nov 20, 2026'],
])('formats %s as "%s" at noon UTC on 2027-01-08', (instant, expected) => {
  expect(formatRelativeTime(Date.parse(instant), Date.parse('2027-01-08T12:00Z'))).toBe(expected);
});
