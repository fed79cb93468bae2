import type { ScheduledJob } from '../core/scheduledJob';

export const NOTIFICATION_JOBS: ScheduledJob[] = [];
