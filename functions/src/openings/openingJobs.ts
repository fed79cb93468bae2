import type { ScheduledJob } from '../core/scheduledJob';

export const OPENING_JOBS: ScheduledJob[] = [];
