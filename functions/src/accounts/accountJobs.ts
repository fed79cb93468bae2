import type { ScheduledJob } from '../core/scheduledJob';
import { finishInterruptedDeletions } from './accountDeletion';

export const ACCOUNT_JOBS: ScheduledJob[] = [
  {
    name: 'finishInterruptedDeletions',
    schedule: 'every 60 minutes',
    run: finishInterruptedDeletions,
  },
];
