import type { SessionDetails } from '@fresh-sheet/domain/schedules/session';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import {
  addLocalDays,
  getWeekday,
  type LocalDate,
  WEEKDAYS,
  type Weekday,
} from '@fresh-sheet/domain/time/localDate';
import { WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import { InputFileError } from '../../tables/inputFileError';
import type { DateParser } from './parseDate';
import { parseWeekdays } from './parseWeekdays';
import type { SessionCells } from './sessionColumns';

type Repeat = Pick<SessionDetails, 'date' | 'repeatWeekly' | 'weekdays' | 'endDate'>;

const WEEKLY_PATTERN = /^(weekly|every week|hebdomadaire|y|yes|oui|true|x|1)$/;
const NO_REPEAT_PATTERN = /^(once|none|never|n|no|non|false|0|)$/;

function readDate(text: string | undefined, parseDate: DateParser): LocalDate | null {
  if (!text) return null;
  const date = parseDate(text);
  if (date) return date;
  throw new InputFileError(`"${text}" is not a date.`);
}

function readWeekdays(text: string | undefined): Weekday[] {
  if (!text) return [];
  const weekdays = parseWeekdays(text);
  if (weekdays) return weekdays;
  throw new InputFileError(`"${text}" is not a day of the week.`);
}

function isMarkedWeekly(text = ''): boolean {
  if (WEEKLY_PATTERN.test(foldText(text))) return true;
  if (NO_REPEAT_PATTERN.test(foldText(text))) return false;
  throw new InputFileError(`A session can only repeat weekly, not "${text}".`);
}

function buildSingleDate(
  date: LocalDate,
  weekday: Weekday | undefined,
  endDate: LocalDate | null,
  isOvernight: boolean,
): Repeat {
  if (weekday && weekday !== getWeekday(date)) {
    throw new InputFileError(`${date} is not a ${WEEKDAY_LABELS[weekday].long}.`);
  }
  if (endDate && endDate > addLocalDays(date, isOvernight ? 1 : 0)) {
    throw new InputFileError(`It runs from ${date} to ${endDate}. Add the days of the week.`);
  }
  return { date, repeatWeekly: false, weekdays: [], endDate: null };
}

/** A season that is already over gets its last week, so that it reads as ended, not as faulty. */
function getDefaultFirstDate(endDate: LocalDate | null, today: LocalDate): LocalDate {
  const lastWeekStart = endDate && addLocalDays(endDate, 1 - WEEKDAYS.length);
  return lastWeekStart && lastWeekStart < today ? lastWeekStart : today;
}

/**
 * Reads the dates of a row. One weekday beside a plain date only labels it; in any other row,
 * weekdays make a weekly session. Throws `InputFileError`.
 */
export function parseRepeat(
  cells: SessionCells,
  parseDate: DateParser,
  today: LocalDate,
  isOvernight: boolean,
): Repeat {
  const date = readDate(cells.date ?? cells.startDate, parseDate);
  const endDate = readDate(cells.endDate, parseDate);
  const weekdays = readWeekdays(cells.weekdays);
  const isWeekly = isMarkedWeekly(cells.repeat);

  if (weekdays.length === 0) {
    if (!date) throw new InputFileError('The date or day of the week is missing.');
    if (!isWeekly) return buildSingleDate(date, undefined, endDate, isOvernight);
    return { date, repeatWeekly: true, weekdays: [getWeekday(date)], endDate };
  }

  const isSingleDate = endDate ? endDate === date : Boolean(cells.date) && !isWeekly;
  if (date && isSingleDate && weekdays.length === 1) {
    return buildSingleDate(date, weekdays[0], endDate, isOvernight);
  }
  return {
    date: date ?? getDefaultFirstDate(endDate, today),
    repeatWeekly: true,
    weekdays,
    endDate,
  };
}
