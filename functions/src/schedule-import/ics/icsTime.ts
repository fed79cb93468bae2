import { types } from 'node:util';
import { MINUTES_PER_HOUR } from '@fresh-sheet/domain/time/durations';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { getInstant, getZonedTime, timeZoneSchema } from '@fresh-sheet/domain/time/zonedTime';
import type { DateWithTimeZone } from 'node-ical';
import { InputFileError } from '../../tables/inputFileError';

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;

const wallClockFormats = new Map<string | undefined, Intl.DateTimeFormat>();

/** Recovers the date and time written in the file, by undoing node-ical's use of host tzdata. */
function getWrittenTime(value: DateWithTimeZone): { date: LocalDate; minuteOfDay: number } {
  // The Swedish locale formats as "2027-01-16 13:00".
  const format =
    wallClockFormats.get(value.tz) ??
    new Intl.DateTimeFormat('sv-SE', {
      timeZone: value.tz,
      dateStyle: 'short',
      timeStyle: 'short',
    });
  wallClockFormats.set(value.tz, format);

  const [date = '', hour, minute] = format.format(value).split(/[ :]/);
  return { date, minuteOfDay: Number(hour) * MINUTES_PER_HOUR + Number(minute) };
}

/** node-ical leaves a value that it cannot read as text, whatever its types say. */
function checkDate(value: DateWithTimeZone): void {
  const year = types.isDate(value) ? value.getUTCFullYear() : Number.NaN;
  if (!(year >= MIN_YEAR && year <= MAX_YEAR)) {
    throw new InputFileError('One of its dates is missing or not valid.');
  }
  if (!value.dateOnly && !timeZoneSchema.safeParse(value.tz).success) {
    throw new InputFileError(`Its time zone "${value.tz ?? ''}" is not known.`);
  }
}

/** Returns the instant of a date and time from node-ical, by the bundled zone rules. */
export function resolveInstant(value: DateWithTimeZone): number {
  checkDate(value);
  if (value.dateOnly || !value.tz)
    throw new InputFileError('It is an all-day event, with no start time.');
  const { date, minuteOfDay } = getWrittenTime(value);
  return getInstant(date, minuteOfDay, value.tz);
}

/** Returns the date in `timeZone` of a value from node-ical, which may have no time. */
export function resolveLocalDate(value: DateWithTimeZone, timeZone: string): LocalDate {
  checkDate(value);
  if (value.dateOnly) return getWrittenTime(value).date;
  return getZonedTime(resolveInstant(value), timeZone).date;
}
