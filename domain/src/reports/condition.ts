import { z } from 'zod';
import { epochMsSchema } from '../fields/timestamps';
import { type Report, ratingSchema } from './report';
import { RATING_LABELS, SUB_STATUS_LABELS } from './reportLabels';

/** The part of a report that a pin shows. */
export const conditionSchema = z.object({
  rating: ratingSchema,
  isClosed: z.boolean(),
  observedAt: epochMsSchema,
});
export type Condition = z.infer<typeof conditionSchema>;

export type ConditionLevel = 'good' | 'fair' | 'poor';

export function getReportCondition(
  report: Pick<Report, 'rating' | 'subStatus' | 'observedAt'>,
): Condition {
  return {
    rating: report.rating,
    isClosed: report.subStatus.includes('closed'),
    observedAt: report.observedAt,
  };
}

/** Returns the color band of a condition. A closed rink is 'poor' whatever its rating. */
export function getConditionLevel(condition: Omit<Condition, 'observedAt'>): ConditionLevel {
  if (condition.isClosed || condition.rating <= 2) return 'poor';
  return condition.rating === 3 ? 'fair' : 'good';
}

export function getConditionLabel(condition: Omit<Condition, 'observedAt'>): string {
  return condition.isClosed ? SUB_STATUS_LABELS.closed : RATING_LABELS[condition.rating];
}
