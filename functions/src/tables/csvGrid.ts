import Papa from 'papaparse';
import { InputFileError } from './inputFileError';

export const CSV_DELIMITERS = [',', ';', '\t', '|'];

/** The height of an Excel sheet. It bounds memory, as blank lines count toward no other limit. */
const MAX_LINE_COUNT = 1_048_576;
const MAX_PREVIEW_LENGTH = 50_000;

function parseCsv(text: string, delimiter: string, rowLimit: number): Papa.ParseResult<string[]> {
  // Papa Parse accepts one line ending per file, and an edited file can mix them.
  const lines = text.replace(/\r\n?/g, '\n');
  return Papa.parse<string[]>(lines, { delimiter, newline: '\n', preview: rowLimit });
}

/** Returns the first `rowCount` rows. It ignores quoting errors, as `delimiter` may be wrong. */
export function previewCsvGrid(text: string, delimiter: string, rowCount: number): string[][] {
  return parseCsv(text.slice(0, MAX_PREVIEW_LENGTH), delimiter, rowCount).data;
}

/** Returns every row, blank ones included, so that an index maps to a spreadsheet row number. */
export function readCsvGrid(text: string, delimiter: string): string[][] {
  const { data: grid, errors } = parseCsv(text, delimiter, MAX_LINE_COUNT + 1);
  if (grid.length > MAX_LINE_COUNT) throw new InputFileError('This file has too many lines.');

  const [quoteError] = errors;
  if (!quoteError) return grid;
  const rowNumber = (quoteError.row ?? 0) + 1;
  throw new InputFileError(`Row ${rowNumber} has a misplaced or unclosed quotation mark.`);
}
