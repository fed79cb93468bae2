import { addLocalDays, countDaysBetween, type LocalDate, WEEKDAYS } from '../time/localDate';
import { getInstant, getZonedTime } from '../time/zonedTime';
import type { Game } from './opening';

export const MAX_LEAD_DAYS = 60;

/** Returns why a game cannot start at that rink time, or null when it can. */
export function getStartTimeErrorCode(
  { date, startMinute }: { date: LocalDate; startMinute: number },
  timeZone: string,
  now: number,
): 'start_time_passed' | 'start_time_too_distant' | null {
  const today = getZonedTime(now, timeZone).date;
  if (countDaysBetween(today, date) > MAX_LEAD_DAYS) return 'start_time_too_distant';
  return getInstant(date, startMinute, timeZone) <= now ? 'start_time_passed' : null;
}

/** Returns the first later date on the weekday of `game` whose start time is still ahead. */
export function getNextWeeklyDate({ startsAt, timeZone }: Game, now: number): LocalDate {
  const { date, minuteOfDay } = getZonedTime(startsAt, timeZone);
  let nextDate = addLocalDays(date, WEEKDAYS.length);
  while (getInstant(nextDate, minuteOfDay, timeZone) <= now) {
    nextDate = addLocalDays(nextDate, WEEKDAYS.length);
  }
  return nextDate;
}
