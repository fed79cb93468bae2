import type { DateOrder } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import {
  addLocalDays,
  getUtcMidnight,
  type LocalDate,
  localDateSchema,
} from '@fresh-sheet/domain/time/localDate';
import { memoize } from '../../core/memoize';

const YEAR_FIRST_PATTERN = /^\D*(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})\D*$/;
const COMPACT_PATTERN = /^(20\d{2})(\d{2})(\d{2})$/;
/** Day and month in either order, then an optional year. */
const YEAR_LAST_PATTERN = /^(?:[a-z]+[.,]* )?(\d{1,2})[-/.](\d{1,2})(?:[-/.](\d{4}|\d{2}))?$/i;
/** A spreadsheet's day count, which a cell shows once it has lost its date format. */
const SERIAL_PATTERN = /^\d{5}$/;
const SERIAL_EPOCH: LocalDate = '1899-12-30';
/** A date without a year is the one nearest to this many days ahead, as schedules look forward. */
const YEARLESS_CENTER_DAY_COUNT = 90;

interface DateContext {
  dateOrder: DateOrder;
  today: LocalDate;
}

function buildDate(dateParts: (string | number | null)[]): LocalDate | null {
  const date = dateParts.map((part) => String(part).padStart(2, '0')).join('-');
  return localDateSchema.safeParse(date).data ?? null;
}

function parseWrittenDate(text: string, today: LocalDate): LocalDate | null {
  // Loaded on first use: it takes longer to load than a file of ISO dates takes to read.
  const { en, fr }: typeof import('chrono-node') = require('chrono-node');
  const referenceDate = new Date(getUtcMidnight(addLocalDays(today, YEARLESS_CENTER_DAY_COUNT)));
  for (const locale of [en, fr]) {
    const [result] = locale.strict.parse(text, referenceDate);
    // A range, or a number left over, means that the cell says more than one date.
    if (!result?.start.isCertain('day') || result.end || /\d/.test(text.replace(result.text, ''))) {
      continue;
    }
    const { start } = result;
    return buildDate([start.get('year'), start.get('month'), start.get('day')]);
  }
  return null;
}

/** Returns true for a date such as 03/04/2027, whose meaning can depend on the date order. */
export function isOrderDependent(text: string): boolean {
  return YEAR_LAST_PATTERN.test(text);
}

function parseDate(text: string, { dateOrder, today }: DateContext): LocalDate | null {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirstMatch) return buildDate(yearFirstMatch.slice(1));
  if (SERIAL_PATTERN.test(text)) return addLocalDays(SERIAL_EPOCH, Number(text));

  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (!first) return parseWrittenDate(text, today);
  const monthAndDay = dateOrder === 'month-first' ? `${first}/${second}` : `${second}/${first}`;
  // chrono would swap the two when the month is over 12.
  if (Number.parseInt(monthAndDay, 10) > 12) return null;
  return parseWrittenDate(year ? `${monthAndDay}/${year}` : monthAndDay, today);
}

/** Reads a date in numbers, English or French. Returns null when `text` is not one date. */
export type DateParser = (text: string) => LocalDate | null;

/** Parses each distinct text once, since thousands of rows share a few dates. */
export function createDateParser(context: DateContext): DateParser {
  return memoize((text) => parseDate(text, context));
}
