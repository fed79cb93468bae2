import type { AgeRange } from '@fresh-sheet/domain/schedules/ageRange';
import type { SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { InputFileError } from '../../tables/inputFileError';
import { readTable, type TableRow } from '../../tables/readTable';
import {
  cancelFileSession,
  convertRows,
  type FileSession,
  filterSkippedRows,
  MAX_FILE_SESSION_COUNT,
  MAX_TEXT_LENGTH,
  type ReadOptions,
  type ScheduleFile,
  validateDetails,
} from '../fileSession';
import { inferSessionType } from '../inferSessionType';
import { findAgeRange, parseAgeCell } from '../parseAgeRange';
import { detectDateOrder } from './detectDateOrder';
import { createDateParser, type DateParser } from './parseDate';
import { parseRepeat } from './parseRepeat';
import { parseTimes } from './parseTimes';
import { SESSION_COLUMNS, type SessionCells, type SessionField } from './sessionColumns';
import { splitDateTimes } from './splitDateTimes';

/** What people and spreadsheets write for "no value". */
const PLACEHOLDER_PATTERN = /^([-–—]+|#?n\/a|nan|null|#[\w/]+[!?])$/i;
/** Registration systems write "no upper limit" as 98, 99 or more. */
const UNLIMITED_AGE = 98;

/** Drops placeholders, bounds the length, and turns full-width digits into plain ones. */
function cleanCells(cells: SessionCells): SessionCells {
  const entries = Object.entries(cells)
    .filter(([, text]) => !PLACEHOLDER_PATTERN.test(text))
    .map(([field, text]) => [
      field,
      text.slice(0, MAX_TEXT_LENGTH).normalize(field === 'title' ? 'NFC' : 'NFKC'),
    ]);
  return Object.fromEntries(entries);
}

function readType({ type = '', title = '' }: SessionCells): SessionType {
  const statedType = inferSessionType(type);
  return statedType === 'other' && !/^other$/i.test(type) ? inferSessionType(title) : statedType;
}

/** Returns null for a word such as "None" or "Any". */
function readAge(text = ''): number | null {
  const age = Number.parseInt(text, 10);
  return Number.isNaN(age) ? null : age;
}

function readAgeRange(cells: SessionCells): AgeRange {
  const statedAges = cells.ages ? parseAgeCell(cells.ages) : findAgeRange(cells.title ?? '');
  const maxAge = readAge(cells.maxAge) ?? statedAges.maxAge;
  return {
    minAge: readAge(cells.minAge) ?? statedAges.minAge,
    maxAge: maxAge !== null && maxAge < UNLIMITED_AGE ? maxAge : null,
  };
}

/** A spreadsheet's currency cell is a bare number, so it gets its dollar sign back. */
function readPriceNote({ price }: SessionCells): string | null {
  if (!price || !/^\d+([.,]\d{1,2})?$/.test(price)) return price ?? null;
  const amount = Number(price.replace(',', '.'));
  if (amount === 0) return 'Free';
  return `$${Number.isInteger(amount) ? amount : amount.toFixed(2)}`;
}

function isCancelledRow({ status = '', cancelled = '' }: SessionCells): boolean {
  return /^(cancel|annul)/i.test(status) || /^(cancel|annul|y|oui|true|x|1)/i.test(cancelled);
}

function convertRow(
  { rowNumber, cells }: TableRow<SessionField>,
  parseDate: DateParser,
  today: LocalDate,
): FileSession {
  if (!cells.title) throw new InputFileError('The title is missing.');
  const session: FileSession = {
    rowNumber,
    rinkName: cells.rink ?? null,
    hasOwnDate: Boolean(cells.date ?? cells.startDate),
    exceptions: {},
    details: validateDetails({
      type: readType(cells),
      title: cells.title,
      sheetName: cells.sheet ?? null,
      priceNote: readPriceNote(cells),
      ...readAgeRange(cells),
      ...parseRepeat(cells, parseDate, today),
      ...parseTimes(cells),
    }),
  };
  return isCancelledRow(cells) ? cancelFileSession(session) : session;
}

/** Reads a CSV or .xlsx schedule. Rejects with `InputFileError` when the whole file is faulty. */
export async function readSessionTable(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<ScheduleFile> {
  const { fileName, getTimeZone, range } = options;
  const table = await readTable(bytes, {
    fileName,
    columns: SESSION_COLUMNS,
    maxRowCount: MAX_FILE_SESSION_COUNT,
  });
  const rows = table.rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: splitDateTimes(cleanCells(cells), getTimeZone(cells.rink ?? null)),
  }));

  const today = range.fromDate;
  const dateOrder = options.dateOrder ?? detectDateOrder(rows, today);
  const parseDate = createDateParser({ dateOrder, today });
  const { items, skippedRows } = convertRows(rows, (row) => [convertRow(row, parseDate, today)]);
  const unreadableRows = filterSkippedRows(rows, skippedRows)
    .filter(({ cells }) => !isCancelledRow(cells))
    .map(({ cells }) => ({ title: cells.title ?? '', rinkName: cells.rink ?? null }));
  return { sessions: items, skippedRows, unreadableRows };
}
