import { formatClockTime } from '@fresh-sheet/domain/time/timeFormat';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { SessionCells } from './sessionColumns';

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const DATE_TIME_PATTERN = /^([^:]*\d)(?:T|,? (?:at )?)(\d{1,2}(?::\d\d| ?[ap]\.?m).*)$/i;
/** A workbook's date-and-time cell has this shape when its time is midnight. */
const MIDNIGHT_PATTERN = /^\d{4}-\d\d-\d\d$/;

interface DateTimeText {
  date: string;
  time: string;
}

function splitDateTime(text: string | undefined, timeZone: string): DateTimeText | null {
  if (!text) return null;
  const instant = INSTANT_PATTERN.test(text) ? Date.parse(text) : Number.NaN;
  if (!Number.isNaN(instant)) {
    const { date, minuteOfDay } = getZonedTime(instant, timeZone);
    return { date, time: formatClockTime(minuteOfDay) };
  }
  const [, date, time] = DATE_TIME_PATTERN.exec(text) ?? [];
  return date && time ? { date, time } : null;
}

function parseMidnight(text: string | undefined, time: string): DateTimeText | null {
  return text && MIDNIGHT_PATTERN.test(text) ? { date: text, time } : null;
}

/** A plain date is midnight when the other end of the period has a date and a time. */
function splitPeriod(
  cells: SessionCells,
  timeZone: string,
): Record<'start' | 'end', DateTimeText | null> {
  const start = splitDateTime(cells.start, timeZone);
  const end = splitDateTime(cells.end, timeZone);
  return {
    start: start ?? (end && parseMidnight(cells.start, '00:00')),
    end: end ?? (start && parseMidnight(cells.end, '24:00')),
  };
}

/** Exports pad a date to midnight, often in UTC, so the date counts as it is written. */
function removeTime(dateText: string | undefined): string | undefined {
  return dateText?.replace(DATE_TIME_PATTERN, '$1');
}

function hasDateTime({ date, startDate, endDate, start, end }: SessionCells): boolean {
  return [date, startDate, endDate, start, end].some(
    (text) => text && DATE_TIME_PATTERN.test(text),
  );
}

/** Moves each date and time of a row into its own cell, wherever the file put it. */
export function splitDateTimes(cells: SessionCells, timeZone: string): SessionCells {
  // A "Day" column holds either weekdays or dates.
  const isDayADate = /\d/.test(cells.weekdays ?? '');
  if (!isDayADate && !hasDateTime(cells)) return cells;

  const dateText = cells.date ?? (isDayADate ? cells.weekdays : undefined);
  const { start, end } = splitPeriod(cells, timeZone);
  const isRepeating = Boolean(cells.repeat) || (Boolean(cells.weekdays) && !isDayADate);

  return {
    ...cells,
    weekdays: isDayADate ? undefined : cells.weekdays,
    date: start?.date ?? removeTime(dateText),
    startDate: removeTime(cells.startDate),
    endDate: removeTime(cells.endDate) ?? (isRepeating ? undefined : end?.date),
    start: start?.time ?? cells.start,
    end: end?.time ?? cells.end,
  };
}
