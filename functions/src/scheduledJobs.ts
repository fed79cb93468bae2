import { ACCOUNT_JOBS } from './accounts/accountJobs';
import type { ScheduledJob } from './core/scheduledJob';
import { DIRECTORY_JOBS } from './directory/directoryJobs';
import { FREE_AGENCY_JOBS } from './free-agency/freeAgencyJobs';
import { METRIC_JOBS } from './metrics/metricJobs';
import { NOTIFICATION_JOBS } from './notifications/notificationJobs';
import { OPENING_JOBS } from './openings/openingJobs';
import { SCHEDULE_JOBS } from './schedules/scheduleJobs';

export const SCHEDULED_JOBS: ScheduledJob[] = [
  ...ACCOUNT_JOBS,
  ...DIRECTORY_JOBS,
  ...FREE_AGENCY_JOBS,
  ...METRIC_JOBS,
  ...NOTIFICATION_JOBS,
  ...OPENING_JOBS,
  ...SCHEDULE_JOBS,
];
