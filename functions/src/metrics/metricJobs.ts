import type { ScheduledJob } from '../core/scheduledJob';
import { rollUpMetrics } from './rollUpMetrics';

export const METRIC_JOBS: ScheduledJob[] = [
  { name: 'rollUpMetrics', schedule: 'every 15 minutes', run: ({ db }) => rollUpMetrics(db) },
];
