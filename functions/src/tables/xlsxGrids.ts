import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import readXlsxFile from 'read-excel-file/node';
import { InputFileError } from './inputFileError';
import { repackWorkbook } from './repackWorkbook';

/** Excel stores a time without a date on its epoch day, which is in 1899 or 1904. */
const MAX_EPOCH_YEAR = 1904;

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

/** Returns the cells of each sheet as text. */
export async function readXlsxGrids(bytes: Uint8Array): Promise<string[][][]> {
  try {
    const sheets = await readXlsxFile(repackWorkbook(bytes));
    return sheets.map((sheet) => sheet.data.map((row) => row.map(formatCell)));
  } catch (cause) {
    if (cause instanceof InputFileError) throw cause;
    throw new InputFileError('This file is not a readable Excel workbook (.xlsx).', { cause });
  }
}
