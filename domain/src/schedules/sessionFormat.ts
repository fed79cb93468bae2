import { MINUTE_MS, MINUTES_PER_DAY } from '../time/durations';
import { countDaysBetween, type LocalDate, WEEKDAYS, type Weekday } from '../time/localDate';
import {
  formatClockTime,
  formatDuration,
  formatLocalDate,
  WEEKDAY_LABELS,
} from '../time/timeFormat';
import type { SessionDetails, SessionTime } from './session';

const MERIDIEM_LENGTH = ' PM'.length;

/** Formats a time range as "6:00 – 7:20 PM" or "11:15 PM – 12:45 AM". */
export function formatTimeRange({ startMinute, durationMinutes }: SessionTime): string {
  const startTime = formatClockTime(startMinute);
  const endTime = formatClockTime(startMinute + durationMinutes);
  const isSameHalfDay =
    durationMinutes < MINUTES_PER_DAY / 2 && endTime.endsWith(startTime.slice(-MERIDIEM_LENGTH));
  return `${isSameHalfDay ? startTime.slice(0, -MERIDIEM_LENGTH) : startTime} – ${endTime}`;
}

function formatWeekdays(weekdays: Weekday[]): string {
  if (weekdays.length === WEEKDAYS.length) return 'Daily';
  const labels = weekdays.map((weekday) => WEEKDAY_LABELS[weekday]);
  return labels.map(({ short, long }) => (labels.length === 1 ? `${long}s` : short)).join(', ');
}

/** Formats the days of a session as "Sat, Jan 9", "Tuesdays", "Mon, Wed, Fri" or "Daily". */
export function formatSessionDays({ date, repeatWeekly, weekdays }: SessionDetails): string {
  return repeatWeekly ? formatWeekdays(weekdays) : formatLocalDate(date);
}

/** Returns "Repeats Tuesdays until Mar 30", or null for a session with one date. */
export function formatRepeat({ repeatWeekly, weekdays, endDate }: SessionDetails): string | null {
  if (!repeatWeekly) return null;
  const isDaily = weekdays.length === WEEKDAYS.length;
  const days = `Repeats ${isDaily ? 'daily' : formatWeekdays(weekdays)}`;
  return endDate ? `${days} until ${formatLocalDate(endDate, 'MMM d')}` : days;
}

/** Formats `date` for a narrow column: "Today", "Sat" within a week, otherwise "Jan 23". */
export function formatShortDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return formatLocalDate(date, countDaysBetween(today, date) < WEEKDAYS.length ? 'EEE' : 'MMM d');
}

/** Formats `date` for a sentence: "today", "Saturday" within a week, otherwise "Sat, Jan 23". */
export function formatLongDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'today';
  if (countDaysBetween(today, date) < WEEKDAYS.length) return formatLocalDate(date, 'EEEE');
  return formatLocalDate(date);
}

/** Formats the wait until `startsAt`, rounded up to whole minutes: "In 19 min". */
export function formatCountdown(startsAt: number, now: number): string {
  return `In ${formatDuration(Math.ceil((startsAt - now) / MINUTE_MS))}`;
}
