import { z } from 'zod';
import { STAR_VALUES } from './review';

export const AVERAGE_MIN_REVIEW_COUNT = 3;

const countSchema = z.number().int().min(0);

/** The number of counted reviews that gave each number of stars. */
export const starCountsSchema = z.object({
  1: countSchema,
  2: countSchema,
  3: countSchema,
  4: countSchema,
  5: countSchema,
});
export type StarCounts = z.infer<typeof starCountsSchema>;

export function countReviews(starCounts: StarCounts): number {
  return STAR_VALUES.reduce((sum, stars) => sum + starCounts[stars], 0);
}

/** Returns the mean number of stars rounded to 0.1, or null with fewer than 3 reviews. */
export function getAverageRating(starCounts: StarCounts): number | null {
  const reviewCount = countReviews(starCounts);
  if (reviewCount < AVERAGE_MIN_REVIEW_COUNT) return null;
  const starTotal = STAR_VALUES.reduce((sum, stars) => sum + stars * starCounts[stars], 0);
  return Math.round((starTotal * 10) / reviewCount) / 10;
}
