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

/** The header is searched for in this many leading rows, below any titles and notes. */
const HEADER_SEARCH_ROW_COUNT = 25;

export interface TableRow<Field extends string> {
  /** The row number that a spreadsheet shows, counting title, header and blank rows from 1. */
  rowNumber: number;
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

/** One way to read a file: a sheet of a workbook, or text split by one delimiter. */
interface GridCandidate {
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
    return (await readXlsxGrids(bytes)).map((grid) => ({
      leadingRows: grid.slice(0, HEADER_SEARCH_ROW_COUNT),
      readGrid: () => grid,
    }));
  }
  const text = decodeText(bytes);
  return CSV_DELIMITERS.map((delimiter) => ({
    leadingRows: previewCsvGrid(text, delimiter, HEADER_SEARCH_ROW_COUNT),
    readGrid: () => readCsvGrid(text, delimiter),
  }));
}

/** The header is the first row that names the most columns. */
function findHeader<Field extends string>(
  candidates: GridCandidate[],
  columns: Columns<Field>,
): Header<Field> {
  const [header] = candidates
    .flatMap((candidate) =>
      candidate.leadingRows.map((row, rowIndex) => ({
        candidate,
        rowIndex,
        columnIndexes: matchColumns(row, columns),
      })),
    )
    .sort((first, second) => second.columnIndexes.size - first.columnIndexes.size);
  if (!header) throw new InputFileError('This file is empty.');

  const missingColumnsMessage = describeMissingColumns(header.columnIndexes, columns);
  if (missingColumnsMessage) throw new InputFileError(missingColumnsMessage);
  return header;
}

/** Reads the non-blank rows below the header. Rejects with `InputFileError` for a faulty file. */
export async function readTable<Field extends string>(
  bytes: Uint8Array,
  { fileName, columns, maxRowCount }: TableOptions<Field>,
): Promise<Table<Field>> {
  const header = findHeader(await listGridCandidates(bytes, fileName), columns);

  const rows: TableRow<Field>[] = [];
  for (const [rowIndex, values] of header.candidate.readGrid().entries()) {
    if (rowIndex <= header.rowIndex) continue;
    const cells = pickCells(values, header.columnIndexes);
    if (Object.keys(cells).length > 0) rows.push({ rowNumber: rowIndex + 1, cells });
    if (rows.length > maxRowCount) {
      throw new InputFileError(
        `This file has more than ${formatNumber(maxRowCount)} rows. Split it into smaller files.`,
      );
    }
  }
  return { fields: [...header.columnIndexes.keys()], rows };
}
