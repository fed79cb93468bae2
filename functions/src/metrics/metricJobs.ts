import type { ScheduledJob } from '../core/scheduledJob';

export const METRIC_JOBS: ScheduledJob[] = [];
