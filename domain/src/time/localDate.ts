import { z } from 'zod';
import { DAY_MS, MINUTES_PER_DAY } from './durations';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export const weekdaySchema = z.enum(WEEKDAYS);
export type Weekday = z.infer<typeof weekdaySchema>;

/** A calendar date with no zone, as "YYYY-MM-DD". String order equals date order. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

/** A wall-clock time as minutes after midnight. */
export const minuteOfDaySchema = z.number().int().min(0).lt(MINUTES_PER_DAY);

/** Returns midnight UTC of `date`. Date arithmetic uses UTC because its days are all 24 h. */
export function getUtcMidnight(date: LocalDate): number {
  return Date.parse(date);
}

export function getUtcDate(instant: number): LocalDate {
  return new Date(instant).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(getUtcMidnight(date) + dayCount * DAY_MS);
}

/** Returns the number of days from `startDate` to `endDate`, negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (getUtcMidnight(endDate) - getUtcMidnight(startDate)) / DAY_MS;
}

export function listLocalDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addLocalDays(startDate, dayIndex));
}

export function getWeekday(date: LocalDate): Weekday {
  const sundayBasedIndex = new Date(getUtcMidnight(date)).getUTCDay();
  return WEEKDAYS[sundayBasedIndex - 1] ?? 'sun';
}
