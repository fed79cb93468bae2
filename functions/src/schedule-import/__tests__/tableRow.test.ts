import type { SessionDetails } from '@fresh-sheet/domain/schedules/session';
import Papa from 'papaparse';
import { ROW, readRow } from './readRow';
import { readTestFile } from './readTestFile';

it.each([
  ['Shinny: Adult', 'drop_in_hockey'],
  ['Pick-up', 'drop_in_hockey'],
  ['Open Hockey', 'drop_in_hockey'],
  ['18+ Drop-In Hockey', 'drop_in_hockey'],
  ['Sticks & Pucks', 'stick_and_puck'],
  ["Stick 'n' Puck", 'stick_and_puck'],
  ['STICK TIME', 'stick_and_puck'],
  ['Public Skate', 'open_skate'],
  ['Drop-in Leisure Skate', 'open_skate'],
  ['Patinage libre', 'open_skate'],
  ['Learn to Skate', 'lessons'],
  ['Adult C League', 'league'],
  ['Drop-in Figure Skating', 'other'],
  ['No Public Skate', 'other'],
  ['No-Check League', 'league'],
])('reads the title "%s" as %s', async (Title, type) => {
  expect(await readRow({ Title })).toMatchObject({ type });
});

it.each([
  '2027/1/16',
  '20270116',
  '1/16/2027',
  '1/16/27',
  '16.01.2027',
  'Sat 1/16',
  'Jan 16, 2027',
  'Saturday, January 16th',
  '16-Jan-27',
  '16 janvier 2027',
  '2027-01-16T00:00:00',
  '2027-01-16T00:00:00.000Z',
  '46403',
])('reads the date "%s"', async (text) => {
  expect(await readRow({ Date: text })).toMatchObject({ date: '2027-01-16' });
});

it.each([
  ['7:00 PM', '8:30 p.m.', 1140, 90],
  ['19:00:00', '20:30:00', 1140, 90],
  ['19h', '20 h 30', 1140, 90],
  ['1900', '2030', 1140, 90],
  ['7-8:30pm', '', 1140, 90],
  ['11 to 1 pm', '', 660, 120],
  ['noon', 'midnight', 720, 720],
  ['12:15 AM', '1:15 AM', 15, 60],
  ['23:15', '00:45', 1395, 90],
  ['09:00', '22:00', 540, 780],
  ['2027-01-17T00:00:00Z', '2027-01-17T01:30:00Z', 1140, 90],
])('reads the times "%s" and "%s"', async (Start, End, startMinute, durationMinutes) => {
  expect(await readRow({ Start, End })).toMatchObject({ startMinute, durationMinutes });
});

it.each(['90', '90 min', '1:30', '1h30', '1.5 hours', '1 hr 30 mins'])(
  'reads the duration "%s"',
  async (Duration) => {
    expect(await readRow({ End: '', Duration })).toMatchObject({ durationMinutes: 90 });
  },
);

it.each([
  ['Tuesdays', ['tue']],
  ['Mon/Wed/Fri', ['mon', 'wed', 'fri']],
  ['Tues & Thurs', ['tue', 'thu']],
  ['Fri - Mon', ['mon', 'fri', 'sat', 'sun']],
  ['Weekends', ['sat', 'sun']],
  ['mardi et jeudi', ['tue', 'thu']],
])('repeats weekly on "%s"', async (Day, weekdays) => {
  expect(await readRow({ Date: '', Day })).toMatchObject({ repeatWeekly: true, weekdays });
});

it.each<[Record<string, string>, Partial<SessionDetails>]>([
  [{ Day: 'Sat' }, { repeatWeekly: false }],
  [
    { Day: 'Sat', Until: '2027-03-27' },
    { repeatWeekly: true, endDate: '2027-03-27' },
  ],
  [
    { Repeat: 'Weekly', Until: '2027-03-27' },
    { repeatWeekly: true, weekdays: ['sat'], endDate: '2027-03-27' },
  ],
  [
    { Date: '', Start: '1/23/2027 1:00 PM' },
    { date: '2027-01-23', startMinute: 780 },
  ],
  [{ Ages: '6-12' }, { minAge: 6, maxAge: 12 }],
  [
    { 'Age Min': '0', 'Age Max': '98' },
    { minAge: 0, maxAge: null },
  ],
  [{ Title: '18+ Drop-In Hockey' }, { minAge: 18, maxAge: null }],
  [
    { Price: '#DIV/0!', Until: 'N/A' },
    { priceNote: null, endDate: null },
  ],
  [{ Start: '１３：１５' }, { startMinute: 795 }],
  [{ Price: '4.5' }, { priceNote: '$4.50' }],
  [{ Type: 'drop_in_hockey' }, { type: 'drop_in_hockey' }],
])('reads the cells %j', async (cells, expected) => {
  expect(await readRow(cells)).toMatchObject(expected);
});

it.each([
  [{ Title: '' }, 'The title is missing.'],
  [{ Date: '2027-02-30' }, '"2027-02-30" is not a date.'],
  [{ Date: 'Jan 16-18' }, '"Jan 16-18" is not a date.'],
  [{ Start: 'TBA' }, '"TBA" is not a time.'],
  [{ Start: '1:00', End: '2:30' }, 'Add AM or PM to "1:00".'],
  [{ Start: '11:00', End: '1:00' }, 'The end time "1:00" is not after the start time "11:00".'],
  [{}, 'It repeats row 2.'],
])('skips a row with %j', async (cells, reason) => {
  const { skippedRows } = await readTestFile(Papa.unparse([ROW, { ...ROW, ...cells }]));

  expect(skippedRows).toEqual([{ rowNumber: 3, reason }]);
});

it('reads a plain date as midnight beside an end that has a date and a time', async () => {
  const details = await readRow({ Date: '', Start: '2027-01-16', End: '2027-01-16 01:00' });

  expect(details).toMatchObject({ date: '2027-01-16', startMinute: 0, durationMinutes: 60 });
});

it.each(['CANCELLED - Public Skate', '**Canceled** Public Skate', 'Public Skate (annulé)'])(
  'cancels a session with the title "%s"',
  async (Title) => {
    const { sessions } = await readTestFile(Papa.unparse([{ ...ROW, Title }]));

    expect(sessions).toMatchObject([
      { details: { title: 'Public Skate' }, exceptions: { '2027-01-16': { status: 'cancelled' } } },
    ]);
  },
);

it.each([
  'Public Skate - NOT cancelled',
  'Public Skate (may be cancelled)',
  'Outdoor shinny unless canceled',
  'Patinage libre (non annulé)',
])('keeps a session with the title "%s"', async (Title) => {
  const { sessions } = await readTestFile(Papa.unparse([{ ...ROW, Title }]));

  expect(sessions.map(({ details, exceptions }) => [details.title, exceptions])).toEqual([
    [Title, {}],
  ]);
});

it('refuses a session that lasts into the next afternoon', async () => {
  await expect(
    readRow({ Date: '', Start: '2027-01-16 08:00', End: '2027-01-17 17:00' }),
  ).rejects.toThrow('It runs from 2027-01-16 to 2027-01-17.');
});
