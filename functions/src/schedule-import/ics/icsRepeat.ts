import type { DateRange } from '@fresh-sheet/domain/schedules/expandSessions';
import type { SessionDetails } from '@fresh-sheet/domain/schedules/session';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import {
  addLocalDays,
  getUtcMidnight,
  getWeekday,
  type LocalDate,
  listLocalDates,
  WEEKDAYS,
  type Weekday,
} from '@fresh-sheet/domain/time/localDate';
import {
  getUtcOffsetMinutes,
  getZonedTime,
  type ZonedTime,
} from '@fresh-sheet/domain/time/zonedTime';
import type { DateWithTimeZone, RRule } from 'node-ical';
import { z } from 'zod';
import { InputFileError } from '../../tables/inputFileError';
import { resolveInstant } from './icsTime';

/** Two zones that agree on these days of a year change their clocks together. */
const ZONE_SAMPLE_DAY_OFFSETS = [0, 91, 182, 273];
/** A rule that runs longer than this is stored without an end. */
const MAX_REPEAT_COUNT = 3000;
const MAX_UNTIL = Date.UTC(2099, 0, 1);

/** Rejects rules that repeat within a day, whose expansion has no useful bound. */
const ruleSchema = z.looseObject({
  freq: z.enum(['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY']),
  interval: z.number().min(1).default(1),
  count: z.number().min(1).optional(),
  until: z.coerce.date().optional(),
  byDay: z.array(z.string()).optional(),
  byHour: z.array(z.number()).max(1).optional(),
  byMinute: z.array(z.number()).max(1).optional(),
  bySecond: z.array(z.number()).max(1).optional(),
});
type Rule = z.infer<typeof ruleSchema>;

const NON_WEEKLY_PARTS = [
  'byHour',
  'byMinute',
  'byMonth',
  'byMonthDay',
  'byYearDay',
  'byWeekNo',
  'bySetPos',
];

type WeeklyRepeat = Pick<SessionDetails, 'repeatWeekly' | 'weekdays' | 'endDate'>;

function parseRule(rrule: RRule): Rule {
  const rule = ruleSchema.safeParse(rrule.options).data;
  if (rule) return rule;
  throw new InputFileError('Its repeat rule is not valid, or repeats more than once a day.');
}

function isWeeklyRule(rule: Rule): boolean {
  const isEveryWeek = (rule.freq === 'WEEKLY' || rule.freq === 'DAILY') && rule.interval === 1;
  return isEveryWeek && NON_WEEKLY_PARTS.every((part) => rule[part] === undefined);
}

function hasSameClock(firstZone: string, secondZone: string, fromInstant: number): boolean {
  return ZONE_SAMPLE_DAY_OFFSETS.map((dayOffset) => fromInstant + dayOffset * DAY_MS).every(
    (instant) =>
      getUtcOffsetMinutes(instant, firstZone) === getUtcOffsetMinutes(instant, secondZone),
  );
}

function listRuleWeekdays({ freq, byDay }: Rule, start: ZonedTime): Weekday[] {
  if (byDay) return WEEKDAYS.filter((weekday) => byDay.includes(weekday.slice(0, 2).toUpperCase()));
  return freq === 'DAILY' ? [...WEEKDAYS] : [start.weekday];
}

function getEndDate(
  { count, until }: Rule,
  start: ZonedTime,
  weekdays: Weekday[],
  timeZone: string,
): LocalDate | null {
  if (until && until.getTime() < MAX_UNTIL) {
    const limit = getZonedTime(until.getTime(), timeZone);
    return limit.minuteOfDay < start.minuteOfDay ? addLocalDays(limit.date, -1) : limit.date;
  }
  if (!count || count > MAX_REPEAT_COUNT) return null;

  const firstWeekDates = listLocalDates(start.date, WEEKDAYS.length).filter((date) =>
    weekdays.includes(getWeekday(date)),
  );
  const weekCount = Math.floor((count - 1) / weekdays.length);
  const lastWeekdayDate = firstWeekDates[(count - 1) % weekdays.length];
  return lastWeekdayDate ? addLocalDays(lastWeekdayDate, weekCount * WEEKDAYS.length) : null;
}

/**
 * Returns `rrule` as a weekly repeat in `timeZone`. Returns null when it is none: a monthly rule,
 * say, or one in UTC, whose rink time moves at a clock change.
 */
export function getWeeklyRepeat(
  rrule: RRule,
  start: DateWithTimeZone,
  timeZone: string,
): WeeklyRepeat | null {
  const rule = parseRule(rrule);
  const startsAt = resolveInstant(start);
  if (!isWeeklyRule(rule) || !hasSameClock(start.tz ?? timeZone, timeZone, startsAt)) return null;

  const localStart = getZonedTime(startsAt, timeZone);
  const weekdays = listRuleWeekdays(rule, localStart);
  return {
    repeatWeekly: true,
    weekdays,
    endDate: getEndDate(rule, localStart, weekdays, timeZone),
  };
}

/** Returns the instants at which `rrule` starts during `range` and the days around it. */
export function listRuleStarts(rrule: RRule, start: DateWithTimeZone, range: DateRange): number[] {
  const from = new Date(getUtcMidnight(range.fromDate) - DAY_MS);
  const to = new Date(getUtcMidnight(range.toDate) + 2 * DAY_MS);
  try {
    return rrule
      .between(from, to, true)
      .map((date) => resolveInstant(Object.assign(date, { tz: start.tz })));
  } catch (cause) {
    throw new InputFileError('Its repeat rule is not valid.', { cause });
  }
}
