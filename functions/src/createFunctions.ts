import { onSchedule } from 'firebase-functions/scheduler';
import { createAccountFunctions } from './accounts/accountFunctions';
import { createClaimFunctions } from './claims/claimFunctions';
import type { FunctionGroup } from './core/functionGroup';
import type { ServerContext } from './core/serverContext';
import { createDirectoryFunctions } from './directory/directoryFunctions';
import { createFreeAgencyFunctions } from './free-agency/freeAgencyFunctions';
import { createManagerFunctions } from './managers/managerFunctions';
import { createMetricFunctions } from './metrics/metricFunctions';
import { createModerationFunctions } from './moderation/moderationFunctions';
import { createNotificationFunctions } from './notifications/notificationFunctions';
import { createOpeningFunctions } from './openings/openingFunctions';
import { createPhotoFunctions } from './photos/photoFunctions';
import { createReportFunctions } from './reports/reportFunctions';
import { createReviewFunctions } from './reviews/reviewFunctions';
import { createRinkFunctions } from './rinks/rinkFunctions';
import { SCHEDULED_JOBS } from './scheduledJobs';
import { createScheduleFunctions } from './schedules/scheduleFunctions';
import { createTimeFunctions } from './time/timeFunctions';
import { createWebFunctions } from './web/webFunctions';

const JOB_TIMEOUT_SECONDS = 1500;

function createScheduledFunctions(context: ServerContext): FunctionGroup {
  return Object.fromEntries(
    SCHEDULED_JOBS.map((job) => [
      job.name,
      onSchedule({ schedule: job.schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS }, () =>
        job.run(context, context.clock.now()),
      ),
    ]),
  );
}

/** Returns every Cloud Function of the product, bound to the services in `context`. */
export function createFunctions(context: ServerContext): FunctionGroup {
  return {
    ...createAccountFunctions(context),
    ...createClaimFunctions(context),
    ...createDirectoryFunctions(context),
    ...createFreeAgencyFunctions(context),
    ...createManagerFunctions(context),
    ...createMetricFunctions(context),
    ...createModerationFunctions(context),
    ...createNotificationFunctions(context),
    ...createOpeningFunctions(context),
    ...createPhotoFunctions(context),
    ...createReportFunctions(context),
    ...createReviewFunctions(context),
    ...createRinkFunctions(context),
    ...createScheduleFunctions(context),
    ...createTimeFunctions(context),
    ...createWebFunctions(context),
    ...createScheduledFunctions(context),
  };
}
