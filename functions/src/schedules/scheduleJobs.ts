import type { ScheduledJob } from '../core/scheduledJob';

export const SCHEDULE_JOBS: ScheduledJob[] = [];
