import type { ScheduledJob } from '../core/scheduledJob';
import { expireOpenings } from './expireOpenings';

export const OPENING_JOBS: ScheduledJob[] = [
  { name: 'expireOpenings', schedule: 'every 5 minutes', run: expireOpenings },
];
