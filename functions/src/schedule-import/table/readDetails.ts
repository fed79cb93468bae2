import type { AgeRange } from '@fresh-sheet/domain/schedules/ageRange';
import type { SessionDetails } from '@fresh-sheet/domain/schedules/session';
import type { SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import { MINUTES_PER_DAY } from '@fresh-sheet/domain/time/durations';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { InputFileError } from '../../tables/inputFileError';
import { validateDetails } from '../fileSession';
import { inferSessionType } from '../inferSessionType';
import { findAgeRange, parseAgeCell } from '../parseAgeRange';
import type { DateParser } from './parseDate';
import { parseRepeat } from './parseRepeat';
import { parseTimes } from './parseTimes';
import type { SessionCells, SessionField } from './sessionColumns';

/** Registration systems write "no upper limit" as 98, 99 or more. */
const UNLIMITED_AGE = 98;
/** The cells that `parseRepeat` reads. */
const DATE_FIELDS: SessionField[] = ['date', 'startDate', 'endDate', 'weekdays', 'repeat'];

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

function readDetails(cells: SessionCells, parseDate: DateParser, today: LocalDate): SessionDetails {
  if (!cells.title) throw new InputFileError('The title is missing.');
  const time = parseTimes(cells);
  const isOvernight = time.startMinute + time.durationMinutes >= MINUTES_PER_DAY;
  return validateDetails({
    type: readType(cells),
    title: cells.title,
    sheetName: cells.sheet ?? null,
    priceNote: readPriceNote(cells),
    ...readAgeRange(cells),
    ...parseRepeat(cells, parseDate, today, isOvernight),
    ...time,
  });
}

/** A cell never contains a line break. */
function joinCells(cells: SessionCells, fields: SessionField[]): string {
  let key = '';
  for (const field of fields) key += `${cells[field] ?? ''}\n`;
  return key;
}

/**
 * Returns a reader of a row's details, which throws `InputFileError`. A long file repeats a few
 * activities on a few dates, so each is parsed and validated once.
 */
export function createDetailsReader(
  fields: SessionField[],
  parseDate: DateParser,
  today: LocalDate,
): (cells: SessionCells) => SessionDetails {
  const activityFields = fields.filter((field) => field !== 'rink' && !DATE_FIELDS.includes(field));
  const detailsByActivity = new Map<string, SessionDetails>();
  const detailsByDates = new Map<string, SessionDetails>();

  return (cells) => {
    const activityKey = joinCells(cells, activityFields);
    // Whether an end date is valid depends on the times.
    const datesKey = joinCells(cells, DATE_FIELDS) + (cells.endDate ? activityKey : '');
    const activity = detailsByActivity.get(activityKey);
    const dates = detailsByDates.get(datesKey);
    if (activity && dates) {
      const { date, repeatWeekly, weekdays, endDate } = dates;
      return { ...activity, date, repeatWeekly, weekdays, endDate };
    }
    const details = readDetails(cells, parseDate, today);
    detailsByActivity.set(activityKey, details);
    detailsByDates.set(datesKey, details);
    return details;
  };
}
