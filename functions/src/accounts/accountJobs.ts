import type { ScheduledJob } from '../core/scheduledJob';

export const ACCOUNT_JOBS: ScheduledJob[] = [];
