import { z } from 'zod';
import { addLocalDays, type LocalDate, listLocalDates, localDateSchema } from '../time/localDate';
import { getZonedTime } from '../time/zonedTime';
import { RATINGS, type Rating } from './report';

export const HISTORY_DAY_COUNT = 7;

/** The visible reports of one rink on one rink-local date. */
export const dailyRatingSchema = z.object({
  date: localDateSchema,
  reportCount: z.number().int().min(0),
  /** Null when `reportCount` is 0. */
  averageRating: z.number().nullable(),
});
export type DailyRating = z.infer<typeof dailyRatingSchema>;

/** Returns the last 7 dates in `timeZone`, oldest first and ending with today. */
export function listHistoryDates(now: number, timeZone: string): LocalDate[] {
  const today = getZonedTime(now, timeZone).date;
  return listLocalDates(addLocalDays(today, 1 - HISTORY_DAY_COUNT), HISTORY_DAY_COUNT);
}

/** Aligns `storedRatings`, which end on the day they were written, with the last 7 dates. */
export function getRatingHistory(
  storedRatings: DailyRating[],
  now: number,
  timeZone: string,
): DailyRating[] {
  return listHistoryDates(now, timeZone).map((date) => {
    const storedRating = storedRatings.find((dailyRating) => dailyRating.date === date);
    return storedRating ?? { date, reportCount: 0, averageRating: null };
  });
}

/** Returns the rating nearest to the day's mean, or null for a day without reports. */
export function getRoundedRating({ averageRating }: DailyRating): Rating | null {
  return RATINGS.find((rating) => rating === Math.round(averageRating ?? 0)) ?? null;
}
