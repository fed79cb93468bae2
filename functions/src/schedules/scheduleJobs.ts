import type { ScheduledJob } from '../core/scheduledJob';
import { pruneSchedules } from './scheduleMaintenance';

export const SCHEDULE_JOBS: ScheduledJob[] = [
  {
    name: 'pruneSchedules',
    // Night across the continent, when few phones are following a schedule.
    schedule: 'every day 09:00',
    run: ({ db }, now) => pruneSchedules(db, now),
  },
];
