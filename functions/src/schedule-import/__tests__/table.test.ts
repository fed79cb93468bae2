import { buildImportTemplate } from '@fresh-sheet/domain/schedules/importTemplate';
import type { SessionDetails } from '@fresh-sheet/domain/schedules/session';
import fc from 'fast-check';
import Papa from 'papaparse';
import { buildTabbedWorkbook, buildWorkbook } from '../../tables/__tests__/buildWorkbook';
import { InputFileError } from '../../tables/inputFileError';
import { selectRinkSessions } from '../selectRinkSessions';
import { readTestFile } from './readTestFile';

const ROW = { Title: 'Public Skate', Date: '2027-01-16', Start: '13:00', End: '14:30' };

async function readRow(cells: Record<string, string>): Promise<SessionDetails | undefined> {
  const { sessions } = await readTestFile(Papa.unparse([{ ...ROW, ...cells }]));
  return sessions[0]?.details;
}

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

it('reads semicolons, a byte-order mark, CRLF, a title row, blank rows and upper case', async () => {
  const text =
    '\uFEFFWinter 2027\r\n\r\nTITLE;DATE;START TIME;END TIME\r\n\r\nShinny;JAN 16 2027;1PM;2PM\r\n';

  expect((await readTestFile(text)).sessions).toMatchObject([
    { rowNumber: 5, details: { date: '2027-01-16', startMinute: 780 } },
  ]);
});

it('reads the date and time cells of a workbook', async () => {
  const workbook = buildWorkbook({
    1: Object.keys(ROW),
    2: ['Shinny', { serial: 46_403 }, { serial: 19 / 24 }, { serial: 20.5 / 24 }],
  });

  expect((await readTestFile(workbook, { fileName: 'season.xlsx' })).sessions).toMatchObject([
    { details: { date: '2027-01-16', startMinute: 1140, durationMinutes: 90 } },
  ]);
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

it('reads each row alike, whichever rows come before it', async () => {
  const rowArbitrary = fc.record({
    Title: fc.constantFrom('Public Skate', 'Shinny 18+'),
    Date: fc.constantFrom('2027-01-16', '2027-01-17'),
    Start: fc.constantFrom('13:00', '23:00'),
    End: fc.constantFrom('14:30', '00:30'),
    Days: fc.constantFrom('', 'Sat Sun'),
    Until: fc.constantFrom('', '2027-01-17'),
    Price: fc.constantFrom('', '5'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 8 }), async (rows) => {
      const rinkRows = [ROW, ...rows].map((row, index) => ({
        ...rows[0],
        Days: '',
        Until: '',
        ...row,
        Rink: `Arena ${index}`,
      }));
      const separateDetails = await Promise.all(
        rinkRows.map((row) => readRow(row).catch(() => [])),
      );

      const { sessions } = await readTestFile(Papa.unparse(rinkRows));

      expect(sessions.map(({ details }) => details)).toEqual(separateDetails.flat());
    }),
    { seed: 1, numRuns: 30 },
  );
});

describe('a workbook with several tabs', () => {
  const rows = { 1: Object.keys(ROW), 2: Object.values(ROW) };

  it('takes the sheet from a tab that is named after one', async () => {
    const workbook = buildTabbedWorkbook([
      { name: 'Rink A', rows },
      { name: 'Rink B', rows },
    ]);

    const { sessions } = await readTestFile(workbook, { fileName: 'schedule.xlsx' });

    expect(sessions.map(({ details }) => details.sheetName)).toEqual(['Rink A', 'Rink B']);
  });

  it('names the tab of a skipped row', async () => {
    const workbook = buildTabbedWorkbook([
      { name: 'May', rows },
      { name: 'June', rows },
    ]);

    const { skippedRows } = await readTestFile(workbook, { fileName: 'schedule.xlsx' });

    expect(skippedRows).toEqual([
      { rowNumber: 2, reason: 'Tab "June": It repeats row 2 of "May".' },
    ]);
  });
});

it('suggests only the usual names for a missing column', async () => {
  await expect(readTestFile('What,Date,Start,End\nShinny,2027-01-16,19:00,20:00')).rejects.toThrow(
    'No "Title" column found. Accepted names: Title, Session, Event, Activity.',
  );
});

it('reads every row of the template', async () => {
  expect(await readTestFile(buildImportTemplate('2027-01-08'))).toMatchObject({
    sessions: { length: 4 },
    skippedRows: [],
  });
});

describe('the date 03/04/2027', () => {
  const row = { ...ROW, Date: '03/04/2027' };

  it('is refused by itself', async () => {
    await expect(readRow(row)).rejects.toThrow(
      'The day and month of "03/04/2027" in row 2 could be swapped.',
    );
  });

  it('follows dateOrder', async () => {
    const { sessions } = await readTestFile(Papa.unparse([row]), { dateOrder: 'day-first' });

    expect(sessions[0]?.details.date).toBe('2027-04-03');
  });

  it('follows another date of the file', async () => {
    const { sessions } = await readTestFile(Papa.unparse([row, { ...row, Date: '25/04/2027' }]));

    expect(sessions[0]?.details.date).toBe('2027-04-03');
  });

  it('follows its weekday', async () => {
    expect(await readRow({ ...row, Day: 'Saturday' })).toMatchObject({ date: '2027-04-03' });
  });
});

describe('a Rink column in a file for one rink', () => {
  async function selectRows(...rinkNames: string[]) {
    const file = await readTestFile(Papa.unparse(rinkNames.map((Rink) => ({ ...ROW, Rink }))));
    return selectRinkSessions(file, { name: 'Cedar Park Rink', alternateNames: [] });
  }

  it('names sheets when it holds sheet names', async () => {
    const { sessions } = await selectRows('Rink 1', 'Olympic');

    expect(sessions.map(({ details }) => details.sheetName)).toEqual(['Rink 1', 'Olympic']);
  });

  it("skips other rinks' rows", async () => {
    const { skippedRows } = await selectRows('CEDAR PARK RINK', 'Quarry Arena');

    expect(skippedRows).toEqual([{ rowNumber: 3, reason: 'It is for Quarry Arena.' }]);
  });

  it('refuses a file that names only other rinks', async () => {
    await expect(selectRows('Willow Pond', 'Quarry Arena')).rejects.toThrow(
      'This file names 2 rinks, but not Cedar Park Rink.',
    );
  });
});

it('refuses a file over 5 MB', async () => {
  await expect(readTestFile('x'.repeat(5 * 1024 * 1024 + 1))).rejects.toThrow(
    'That file is over 5 MB.',
  );
});

it('rejects arbitrary cells only with an InputFileError', async () => {
  const columnArbitrary = fc.constantFrom(
    'Title',
    'Date',
    'Day',
    'Start',
    'End',
    'Until',
    'Duration',
    'Ages',
    'Age Max',
    'Price',
  );
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[\d:/. TZapm-]{1,20}$/),
    fc.constantFrom('', 'Mon', '0000-01-01', '9999-12-31', '99999', '0000-01-01T00:00Z'),
  );

  const property = fc.asyncProperty(
    fc.dictionary(columnArbitrary, textArbitrary, { maxKeys: 3 }),
    async (cells) => {
      await readRow(cells).catch((error) => expect(error).toBeInstanceOf(InputFileError));
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 500 });
});
