import fc from 'fast-check';
import { InputFileError } from '../inputFileError';
import { readTable } from '../readTable';
import { buildTabbedWorkbook, buildWorkbook } from './buildWorkbook';

const columns = {
  name: { aliases: ['Name', 'Aréna Name'], isRequired: true },
  start: { aliases: ['Start'] },
};

async function readRows(content: string | Uint8Array, fileName = 'table.csv') {
  const table = await readTable(Buffer.from(content), { fileName, columns, maxRowCount: 3 });
  return table.rows;
}

describe('readTable with delimited text', () => {
  it.each([
    ['commas', 'Name,Start\nCedar,9:00'],
    ['semicolons', 'Name;Start\nCedar;9:00'],
    ['tabs', 'Name\tStart\nCedar\t9:00'],
    ['pipes', 'Name|Start\nCedar|9:00'],
    ['a byte-order mark', '\uFEFF"Name",Start\nCedar,9:00'],
    ['CRLF', 'Name,Start\r\nCedar,9:00\r\n'],
    ['mixed line endings', 'Name,Start\r\nCedar,9:00\n'],
    ['columns in another order', 'Start,Notes,Name\n9:00,none,Cedar'],
    ['another spelling of a header', 'ARENA_NAME, start \nCedar,9:00'],
    ['padded cells', 'Name,Start\n Cedar\u00A0, 9:00'],
  ])('reads a table with %s', async (_, text) => {
    expect(await readRows(text)).toEqual([
      { rowNumber: 2, cells: { name: 'Cedar', start: '9:00' } },
    ]);
  });

  it('counts title rows and blank rows in row numbers', async () => {
    const rows = await readRows('Rinks, winter, 2027\n\nName;Start\nCedar;\n;\n\nBirch;');

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 7]);
  });

  it('counts a cell with a line break as one row', async () => {
    expect(await readRows('Name\n"Cedar\nPark"\nBirch')).toEqual([
      { rowNumber: 2, cells: { name: 'Cedar Park' } },
      { rowNumber: 3, cells: { name: 'Birch' } },
    ]);
  });

  it('leaves out a repeated header', async () => {
    const rows = await readRows('Name,Start\nCedar,9:00\nName,Start\nBirch,9:00');

    expect(rows.map((row) => row.rowNumber)).toEqual([2, 4]);
  });

  it('prefers the earlier alias when two columns match', async () => {
    const [row] = await readRows('Arena Name,Name\nBirch,Cedar');

    expect(row?.cells.name).toBe('Cedar');
  });

  it('lists the accepted names of a missing column', async () => {
    await expect(readRows('Label,Start\nCedar,9:00')).rejects.toThrow(
      'No "Name" column found. Accepted names: Name, Aréna Name.',
    );
  });

  it('names the row of an unclosed quotation mark', async () => {
    await expect(readRows('Name\nCedar\n"Birch\nMaple')).rejects.toThrow('Row 3 has a misplaced');
  });

  it('rejects text that is not UTF-8', async () => {
    await expect(readRows(Buffer.from('Name\nAréna', 'latin1'))).rejects.toThrow('not UTF-8');
  });

  it('rejects more than maxRowCount rows', async () => {
    await expect(readRows('Name\na\nb\nc\nd')).rejects.toThrow('more than 3 rows');
  });
});

describe('readTable with a workbook', () => {
  it('counts title rows and blank rows in row numbers', async () => {
    const workbook = buildWorkbook({ 2: ['Winter'], 4: ['Name', 'Start'], 7: ['Cedar', 43.5] });

    expect(await readRows(workbook, 'TABLE.XLSX')).toEqual([
      { rowNumber: 7, cells: { name: 'Cedar', start: '43.5' } },
    ]);
  });

  it.each([
    [46396, '2027-01-09'],
    [0.770833333, '18:30'],
    [46396.770833333, '2027-01-09 18:30'],
  ])('formats the date serial %d as %s', async (serial, expected) => {
    const workbook = buildWorkbook({ 1: ['Name', 'Start'], 2: ['Cedar', { serial }] });

    const [row] = await readRows(workbook, 'table.xlsx');

    expect(row?.cells.start).toBe(expected);
  });

  it.each(['1', 'true'])('counts days from 1904 when date1904 is "%s"', async (date1904) => {
    const rows = { 1: ['Name', 'Start'], 2: ['Cedar', { serial: 44934 }] };

    const [row] = await readRows(buildTabbedWorkbook([{ name: 'A', rows }], date1904), 'a.xlsx');

    expect(row?.cells.start).toBe('2027-01-09');
  });

  it('reads every tab that has the required columns', async () => {
    const workbook = buildTabbedWorkbook([
      { name: 'Notes', rows: { 1: ['Read me'], 2: ['Bring skates'] } },
      { name: 'January', rows: { 1: ['Name'], 2: ['Cedar'] } },
      { name: 'February', rows: { 1: ['Start', 'Name'], 2: ['9:00', 'Birch'] } },
    ]);

    expect(await readRows(workbook, 'table.xlsx')).toEqual([
      { tabName: 'January', rowNumber: 2, cells: { name: 'Cedar' } },
      { tabName: 'February', rowNumber: 2, cells: { name: 'Birch', start: '9:00' } },
    ]);
  });

  it('leaves out a hidden tab', async () => {
    const workbook = buildTabbedWorkbook([
      { name: 'Old', rows: { 1: ['Name'], 2: ['Cedar'] }, state: 'hidden' },
      { name: 'New', rows: { 1: ['Name'], 2: ['Birch'] } },
    ]);

    expect(await readRows(workbook, 'table.xlsx')).toEqual([
      { rowNumber: 2, cells: { name: 'Birch' } },
    ]);
  });

  it('gives a merged cell to each row that it spans', async () => {
    const cells = { 1: ['Name', 'Start'], 2: ['Cedar', '9:00'], 3: ['Birch'], 4: ['Elm'] };
    const workbook = buildTabbedWorkbook([{ name: 'A', rows: cells, mergedRanges: ['B2:B3'] }]);

    const rows = await readRows(workbook, 'table.xlsx');

    expect(rows.map((row) => row.cells.start)).toEqual(['9:00', '9:00', undefined]);
  });

  it('rejects a sheet with a stray cell a million rows down', async () => {
    const workbook = buildWorkbook({ 1: ['Name', 'b', 'c', 'd'], 1000000: ['x'] });

    await expect(readRows(workbook, 'table.xlsx')).rejects.toThrow('too large');
  });

  it('rejects a file that is not a workbook', async () => {
    await expect(readRows('Name\nCedar', 'table.xlsx')).rejects.toThrow('not a readable Excel');
  });

  it('reads or clearly rejects a workbook with any one byte corrupted', async () => {
    const workbook = buildWorkbook({ 1: ['Name', 'Start'], 2: ['Cedar', { serial: 46396 }] });

    await fc.assert(
      fc.asyncProperty(fc.nat(workbook.length - 1), fc.nat(255), async (offset, byte) => {
        await readRows(workbook.with(offset, byte), 'table.xlsx').catch((error) =>
          expect(error).toBeInstanceOf(InputFileError),
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
