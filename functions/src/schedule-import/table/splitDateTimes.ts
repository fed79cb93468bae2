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

/** Exports pad a date to midnight, often in UTC, so the date counts as it is written. */
function removeTime(dateText: string | undefined): string | undefined {
  return dateText?.replace(DATE_TIME_PATTERN, '$1');
}

/** Moves each date and time of a row into its own cell, wherever the file put it. */
export function splitDateTimes(cells: SessionCells, timeZone: string): SessionCells {
  // A "Day" column holds either weekdays or dates.
  const isDayADate = /\d/.test(cells.weekdays ?? '');
  const dateText = cells.date ?? (isDayADate ? cells.weekdays : undefined);
  const start = splitDateTime(cells.start, timeZone);
  const endsAtMidnight = start !== null && MIDNIGHT_PATTERN.test(cells.end ?? '');

  return {
    ...cells,
    weekdays: isDayADate ? undefined : cells.weekdays,
    date: start?.date ?? removeTime(dateText),
    startDate: removeTime(cells.startDate),
    endDate: removeTime(cells.endDate),
    start: start?.time ?? cells.start,
    end: endsAtMidnight ? '24:00' : (splitDateTime(cells.end, timeZone)?.time ?? cells.end),
  };
}
