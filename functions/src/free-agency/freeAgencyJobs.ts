import type { ScheduledJob } from '../core/scheduledJob';

export const FREE_AGENCY_JOBS: ScheduledJob[] = [];
