import type { SessionTime } from '@fresh-sheet/domain/schedules/session';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@fresh-sheet/domain/time/durations';
import { InputFileError } from '../../tables/inputFileError';
import type { SessionCells } from './sessionColumns';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

const CLOCK_PATTERN = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::\d\d(?:\.\d+)?)?|h)?(?:([ap])\.?m?\.?)?$/;
/** A spreadsheet's fraction of a day, which a cell shows once it has lost its time format. */
const DAY_FRACTION_PATTERN = /^0\.(\d|\d{3,}|[27]5)$/;
const RANGE_SEPARATOR_PATTERN = / ?[-–—] ?| (?:to|à) /i;
/** "1:30" is far more often an afternoon that lacks its PM than a time of night. */
const BARE_SMALL_HOUR_PATTERN = /^[1-4]([:.]\d\d)?$/;
const DURATION_PATTERNS = [
  /^(?<hours>\d{1,2}):(?<minutes>[0-5]\d)(?::00)?$/,
  /^(?:pt)?(?:(?<hours>\d+(?:\.\d+)?)h[a-z]*)?(?:(?<minutes>\d+)(?:\.0+)?(?:m[a-z]*\.?)?)?$/,
];

/** Returns the minutes after midnight that `text` can mean: two when it could be AM or PM. */
function listClockReadings(text: string): number[] {
  if (DAY_FRACTION_PATTERN.test(text)) return [Math.round(Number(text) * MINUTES_PER_DAY)];

  const clockText = text
    .toLowerCase()
    .replaceAll(' ', '')
    .replace(/^(12(:00)?)?(noon|midi)$/, '12pm')
    .replace(/^(12(:00)?)?(midnight|minuit)$/, '12am');
  const [, hourText, minuteText = '0', meridiem] = CLOCK_PATTERN.exec(clockText) ?? [];
  const minuteOfDay = Number(hourText) * MINUTES_PER_HOUR + Number(minuteText);
  const isAfterNoonHour = minuteOfDay >= HALF_DAY_MINUTES + MINUTES_PER_HOUR;
  if (!hourText || minuteOfDay > MINUTES_PER_DAY || (isAfterNoonHour && meridiem === 'a')) {
    throw new InputFileError(`"${text}" is not a time.`);
  }

  if (isAfterNoonHour) return [minuteOfDay];
  if (meridiem) {
    return [(minuteOfDay % HALF_DAY_MINUTES) + (meridiem === 'p' ? HALF_DAY_MINUTES : 0)];
  }
  return [minuteOfDay, (minuteOfDay + HALF_DAY_MINUTES) % MINUTES_PER_DAY];
}

/** Reads a start that nothing else in its row qualifies, so that a bare time is a 24-hour time. */
function parseStartMinute(text: string): number {
  if (BARE_SMALL_HOUR_PATTERN.test(text)) throw new InputFileError(`Add AM or PM to "${text}".`);
  const [startMinute = 0] = listClockReadings(text);
  return startMinute;
}

function getTimeBetween(startMinute: number, endMinute: number): SessionTime {
  const overnightMinutes = endMinute > startMinute ? 0 : MINUTES_PER_DAY;
  return { startMinute, durationMinutes: endMinute + overnightMinutes - startMinute };
}

/** When only one side has AM or PM, as in "11-1 pm", the shortest reading is the one meant. */
function parseTimeRange(startText: string, endText: string): SessionTime {
  const hasMeridiem = /[ap]|noon|night/i.test(startText + endText);
  const startMinutes = hasMeridiem ? listClockReadings(startText) : [parseStartMinute(startText)];
  const endMinutes = listClockReadings(endText).slice(0, hasMeridiem ? undefined : 1);

  const [time] = startMinutes
    .flatMap((startMinute) => endMinutes.map((endMinute) => getTimeBetween(startMinute, endMinute)))
    .filter(
      ({ startMinute, durationMinutes }) =>
        startMinute + durationMinutes <= MINUTES_PER_DAY || durationMinutes < HALF_DAY_MINUTES,
    )
    .sort((first, second) => first.durationMinutes - second.durationMinutes);
  if (time) return time;
  throw new InputFileError(`The end time "${endText}" is not after the start time "${startText}".`);
}

/** Reads "90", "90 min", "1:30", "1h30" or "1.5 hours". */
function parseDuration(text: string): number {
  const durationText = text.toLowerCase().replaceAll(' ', '').replace(',', '.');
  const parts = DURATION_PATTERNS.map((pattern) => pattern.exec(durationText)?.groups).find(
    Boolean,
  );
  if (!parts)
    throw new InputFileError(`"${text}" is not a duration. Write it like 90 min or 1:30.`);
  return Math.round(Number(parts.hours ?? 0) * MINUTES_PER_HOUR + Number(parts.minutes ?? 0));
}

/** Reads a start with an end or a duration, or a range in one cell. Throws `InputFileError`. */
export function parseTimes(cells: SessionCells): SessionTime {
  const [startText, rangeEndText, extraText] = cells.start?.split(RANGE_SEPARATOR_PATTERN) ?? [];
  if (!startText) throw new InputFileError('The start time is missing.');
  if (extraText) throw new InputFileError(`"${cells.start}" is not one time. Use a row for each.`);

  const endText = cells.end ?? rangeEndText;
  if (endText) return parseTimeRange(startText, endText);

  const durationText = cells.durationHours ? `${cells.durationHours} h` : cells.duration;
  if (!durationText) throw new InputFileError('The end time or duration is missing.');
  return { startMinute: parseStartMinute(startText), durationMinutes: parseDuration(durationText) };
}
