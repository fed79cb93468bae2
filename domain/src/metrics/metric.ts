import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { localDateSchema } from '../time/localDate';

export const metricKindSchema = z.enum(['view', 'favorite', 'directions']);
export type MetricKind = z.infer<typeof metricKindSchema>;

/** `metrics/{rinkId}_{day}_{kind}`. A day with no events has no document. */
export const metricSchema = z.object({
  rinkId: documentIdSchema,
  kind: metricKindSchema,
  /** The date in the rink's time zone. */
  day: localDateSchema,
  count: z.number().int(),
});
export type Metric = z.infer<typeof metricSchema>;

export type MetricKey = Omit<Metric, 'count'>;

export function getMetricId({ rinkId, day, kind }: MetricKey): string {
  return `${rinkId}_${day}_${kind}`;
}
