import { buildImportTemplate } from '@fresh-sheet/domain/schedules/importTemplate';
import fc from 'fast-check';
import Papa from 'papaparse';
import { buildTabbedWorkbook, buildWorkbook } from '../../tables/__tests__/buildWorkbook';
import { InputFileError } from '../../tables/inputFileError';
import { selectRinkSessions } from '../selectRinkSessions';
import { ROW, readRow } from './readRow';
import { readTestFile } from './readTestFile';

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
