import { formatNumber } from '@fresh-sheet/domain/text/countFormat';
import {
  type Cells,
  type ColumnIndexes,
  type Columns,
  describeMissingColumns,
  matchColumns,
  pickCells,
} from './columns';
import { CSV_DELIMITERS, previewCsvGrid, readCsvGrid } from './csvGrid';
import { decodeText } from './decodeText';
import { InputFileError } from './inputFileError';
import type { RowPosition } from './rowPosition';

/** The header is searched for in this many leading rows, below any titles and notes. */
const HEADER_SEARCH_ROW_COUNT = 25;

export interface TableRow<Field extends string> extends RowPosition {
  cells: Cells<Field>;
}

interface Table<Field extends string> {
  /** The fields that have a column. */
  fields: Field[];
  rows: TableRow<Field>[];
}

interface TableOptions<Field extends string> {
  /** A name that ends in .xlsx is read as a workbook, any other as delimited text. */
  fileName: string;
  columns: Columns<Field>;
  maxRowCount: number;
}

/** One way to read a file: a tab of a workbook, or text split by one delimiter. */
interface GridCandidate {
  tabName?: string;
  leadingRows: string[][];
  readGrid(): string[][];
}

interface Header<Field extends string> {
  candidate: GridCandidate;
  rowIndex: number;
  columnIndexes: ColumnIndexes<Field>;
}

async function listGridCandidates(bytes: Uint8Array, fileName: string): Promise<GridCandidate[]> {
  if (fileName.toLowerCase().endsWith('.xlsx')) {
    const { readXlsxGrids } = await import('./xlsxGrids');
    return (await readXlsxGrids(bytes)).map(({ tabName, grid }) => ({
      tabName,
      leadingRows: grid.slice(0, HEADER_SEARCH_ROW_COUNT),
      readGrid: () => grid,
    }));
  }
  const text = decodeText(bytes);
  const delimiters = CSV_DELIMITERS.filter(
    (delimiter) => delimiter === ',' || text.includes(delimiter),
  );
  return delimiters.map((delimiter) => ({
    leadingRows: previewCsvGrid(text, delimiter, HEADER_SEARCH_ROW_COUNT),
    readGrid: () => readCsvGrid(text, delimiter),
  }));
}

function compareHeaders(first: Header<string>, second: Header<string>): number {
  return second.columnIndexes.size - first.columnIndexes.size;
}

/** Returns the first leading row that names the most columns, unless `candidate` has no rows. */
function findHeader<Field extends string>(
  candidate: GridCandidate,
  columns: Columns<Field>,
): Header<Field> | undefined {
  const [header] = candidate.leadingRows
    .map((row, rowIndex) => ({ candidate, rowIndex, columnIndexes: matchColumns(row, columns) }))
    .sort(compareHeaders);
  return header;
}

/** Returns the header of the best delimiter, or those of all tabs that have the required columns. */
function selectHeaders<Field extends string>(
  candidates: GridCandidate[],
  columns: Columns<Field>,
): Header<Field>[] {
  const headers = candidates.flatMap((candidate) => findHeader(candidate, columns) ?? []);
  const [bestHeader] = headers.toSorted(compareHeaders);
  if (!bestHeader) throw new InputFileError('This file is empty.');

  const tabHeaders = headers.filter(
    ({ candidate, columnIndexes }) =>
      candidate.tabName !== undefined && !describeMissingColumns(columnIndexes, columns),
  );
  if (tabHeaders.length > 0) return tabHeaders;

  const missingColumnsMessage = describeMissingColumns(bestHeader.columnIndexes, columns);
  if (missingColumnsMessage) throw new InputFileError(missingColumnsMessage);
  return [bestHeader];
}

/** Leaves out blank rows, and the header where a printed or joined table repeats it. */
function* iterateRows<Field extends string>(header: Header<Field>): Generator<TableRow<Field>> {
  const grid = header.candidate.readGrid();
  const headerValues = grid[header.rowIndex] ?? [];
  for (const [rowIndex, values] of grid.entries()) {
    if (rowIndex <= header.rowIndex) continue;
    if (headerValues.every((text, index) => text === values[index])) continue;
    const cells = pickCells(values, header.columnIndexes);
    if (Object.keys(cells).length > 0) yield { rowNumber: rowIndex + 1, cells };
  }
}

/** Reads the rows below the header. Rejects with `InputFileError` for a faulty file. */
export async function readTable<Field extends string>(
  bytes: Uint8Array,
  { fileName, columns, maxRowCount }: TableOptions<Field>,
): Promise<Table<Field>> {
  const headers = selectHeaders(await listGridCandidates(bytes, fileName), columns);

  const rows: TableRow<Field>[] = [];
  for (const header of headers) {
    for (const row of iterateRows(header)) {
      rows.push(headers.length > 1 ? { ...row, tabName: header.candidate.tabName } : row);
      if (rows.length > maxRowCount) {
        throw new InputFileError(
          `This file has more than ${formatNumber(maxRowCount)} rows. Split it into smaller files.`,
        );
      }
    }
  }
  const fields = new Set(headers.flatMap(({ columnIndexes }) => [...columnIndexes.keys()]));
  return { fields: [...fields], rows };
}
