import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { dailyRatingSchema } from '../reports/dailyRatings';
import { reportSchema } from '../reports/report';
import { reviewSchema } from '../reviews/review';
import { starCountsSchema } from '../reviews/starCounts';

/**
 * `rinkSummaries/{rinkId}`: what Rink detail shows of a rink's reports and reviews. The report
 * fields and the review fields are written separately, so either group may be absent.
 */
export const rinkSummarySchema = z.object({
  id: documentIdSchema,
  latestReport: reportSchema.nullable().default(null),
  dailyRatings: z.array(dailyRatingSchema).default([]),
  starCounts: starCountsSchema.default({ 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 }),
  newestReviews: z.array(reviewSchema).default([]),
});
export type RinkSummary = z.infer<typeof rinkSummarySchema>;
