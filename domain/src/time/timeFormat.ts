import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatCount } from '../text/countFormat';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './durations';
import type { LocalDate, Weekday } from './localDate';

const RELATIVE_TIME_MAX_AGE_DAYS = 30;

export const WEEKDAY_LABELS: Record<Weekday, { short: string; long: string }> = {
  mon: { short: 'Mon', long: 'Monday' },
  tue: { short: 'Tue', long: 'Tuesday' },
  wed: { short: 'Wed', long: 'Wednesday' },
  thu: { short: 'Thu', long: 'Thursday' },
  fri: { short: 'Fri', long: 'Friday' },
  sat: { short: 'Sat', long: 'Saturday' },
  sun: { short: 'Sun', long: 'Sunday' },
};

/** Formats minutes after midnight as "9:05 PM". Values past 24 h wrap into the next day. */
export function formatClockTime(minuteOfDay: number): string {
  const hour = Math.floor((minuteOfDay % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const paddedMinute = String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0');
  return `${hour % 12 || 12}:${paddedMinute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats `date` with a date-fns `pattern`, by default as "Fri, Jan 8". */
export function formatLocalDate(date: LocalDate, pattern = 'EEE, MMM d'): string {
  return format(parseISO(date), pattern);
}

/** Formats a duration as "45 min", "1 h" or "1 h 20 min". */
export function formatDuration(durationMinutes: number): string {
  const hourCount = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minuteCount = durationMinutes % MINUTES_PER_HOUR;
  if (hourCount === 0) return `${minuteCount} min`;
  if (minuteCount === 0) return `${hourCount} h`;
  return `${hourCount} h ${minuteCount} min`;
}

/** Formats a past `instant` as "just now", "25 min ago", "2 h ago", "3 days ago" or a date. */
export function formatRelativeTime(instant: number, now: number): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;
  if (minuteCount < MINUTES_PER_DAY) return `${differenceInHours(now, instant)} h ago`;
  const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
  if (dayCount >= RELATIVE_TIME_MAX_AGE_DAYS) return format(instant, 'MMM d, yyyy');
  return `${formatCount(dayCount, 'day')} ago`;
}
