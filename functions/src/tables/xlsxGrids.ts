import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { InputFileError } from './inputFileError';
import { unzipWorkbook } from './unzipWorkbook';
import { listMergedRanges, type MergedRange, normalizeWorkbook } from './workbookXml';

/** Excel stores a time without a date on its epoch day, which is in 1899 or 1904. */
const MAX_EPOCH_YEAR = 1904;

interface WorkbookTab {
  tabName: string;
  grid: string[][];
}

/** Formats a date cell as "2027-01-09", "18:30" or "2027-01-09 18:30". Cells have no zone. */
function formatDateCell(cell: Date): string {
  const rounded = new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS);
  const [date = '', time = ''] = rounded.toISOString().slice(0, -':00.000Z'.length).split('T');
  if (rounded.getUTCFullYear() <= MAX_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

function formatCell(cell: unknown): string {
  return cell instanceof Date ? formatDateCell(cell) : String(cell ?? '');
}

/** A date that is merged over a day's rows belongs to each of them. */
function fillMergedRange(grid: string[][], range: MergedRange): void {
  const { columnIndex, firstRowIndex, lastRowIndex } = range;
  const text = grid[firstRowIndex]?.[columnIndex];
  if (!text) return;
  for (let rowIndex = firstRowIndex + 1; rowIndex <= lastRowIndex; rowIndex += 1) {
    const row = grid[rowIndex];
    if (!row || row[columnIndex]) return;
    row[columnIndex] = text;
  }
}

/** Returns the cells of each visible tab as text. */
export async function readXlsxGrids(bytes: Uint8Array): Promise<WorkbookTab[]> {
  try {
    const parts = normalizeWorkbook(unzipWorkbook(bytes));
    const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })));
    const mergedRanges = listMergedRanges(parts);
    return sheets.map(({ sheet: tabName, data }, sheetIndex) => {
      const grid = data.map((row) => row.map(formatCell));
      for (const range of mergedRanges[sheetIndex] ?? []) fillMergedRange(grid, range);
      return { tabName, grid };
    });
  } catch (cause) {
    if (cause instanceof InputFileError) throw cause;
    throw new InputFileError('This file is not a readable Excel workbook (.xlsx).', { cause });
  }
}
