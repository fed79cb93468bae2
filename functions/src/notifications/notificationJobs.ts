import type { ScheduledJob } from '../core/scheduledJob';
import { retryPushes } from './retryPushes';
import { sendEventReminders } from './sendEventReminders';

export const NOTIFICATION_JOBS: ScheduledJob[] = [
  { name: 'sendEventReminders', schedule: 'every 30 minutes', run: sendEventReminders },
  { name: 'retryPushes', schedule: 'every 2 minutes', run: retryPushes },
];
