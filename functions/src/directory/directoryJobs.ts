import type { ScheduledJob } from '../core/scheduledJob';

export const DIRECTORY_JOBS: ScheduledJob[] = [];
