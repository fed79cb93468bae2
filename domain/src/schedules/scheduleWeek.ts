import { joinDetails } from '../text/joinDetails';
import {
  addLocalDays,
  countDaysBetween,
  type LocalDate,
  listLocalDates,
  WEEKDAYS,
} from '../time/localDate';
import { formatLocalDate } from '../time/timeFormat';
import { type EventDay, type EventSection, listDayEvents, type RinkSessions } from './events';
import type { DateRange } from './expandSessions';

export const DAYS_PER_WEEK = WEEKDAYS.length;

/** Returns the seven days that hold `date`. Weeks count from `today`, so none shows a past day. */
export function getWeekRange(date: LocalDate, today: LocalDate): DateRange {
  const fromDate = addLocalDays(date, -(countDaysBetween(today, date) % DAYS_PER_WEEK));
  return { fromDate, toDate: addLocalDays(fromDate, DAYS_PER_WEEK - 1) };
}

/** Formats `range` as "Jan 8 – 14" or "Jan 29 – Feb 4". */
export function formatDateRange({ fromDate, toDate }: DateRange): string {
  const startText = formatLocalDate(fromDate, 'MMM d');
  if (fromDate === toDate) return startText;
  const isSameMonth = formatLocalDate(fromDate, 'MMM') === formatLocalDate(toDate, 'MMM');
  const endText = formatLocalDate(toDate, isSameMonth ? 'd' : 'MMM d');
  return `${startText} – ${endText}`;
}

/** Returns a section for each day from `date` to the end of its week. `subject` follows "No". */
export function listWeekSections(
  schedule: RinkSessions,
  { date, today, now }: EventDay,
  subject: string,
): EventSection[] {
  const dayCount = countDaysBetween(date, getWeekRange(date, today).toDate) + 1;
  return listLocalDates(date, dayCount).map((sectionDate) => ({
    title: joinDetails(sectionDate === today && 'Today', formatLocalDate(sectionDate)),
    events: listDayEvents([schedule], { date: sectionDate, today, now }),
    emptyText: sectionDate === today ? `No ${subject} left today` : `No ${subject}`,
  }));
}
