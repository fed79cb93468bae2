import type { DeletionOptions } from '@fresh-sheet/domain/accounts/accountContracts';
import { deleteRateLimitData } from '../core/rateLimit';
import type { ServerContext } from '../core/serverContext';
import { deleteFreeAgencyData } from '../free-agency/deleteFreeAgencyData';
import { deleteModerationData } from '../moderation/deleteModerationData';
import { deleteNotificationData } from '../notifications/deleteNotificationData';
import { deleteOpeningData } from '../openings/deleteOpeningData';
import { deleteRewardData } from '../rewards/deleteRewardData';
import { deleteRinkData } from '../rinks/deleteRinkData';
import { deleteScheduleData } from '../schedules/deleteScheduleData';
import { deleteSubmissionData } from '../submissions/deleteSubmissionData';
import { deleteRoleData } from './deleteRoleData';

/** Removes one area's data about `uid`. It must be safe to run again after an interruption. */
type DeletionStep = (
  context: ServerContext,
  uid: string,
  options: DeletionOptions,
) => Promise<void>;

/** Run in order. Every area that stores a uid, a name or an address has a step here. */
export const DELETION_STEPS: DeletionStep[] = [
  deleteOpeningData,
  deleteFreeAgencyData,
  deleteSubmissionData,
  deleteRinkData,
  deleteScheduleData,
  deleteRewardData,
  deleteModerationData,
  deleteNotificationData,
  deleteRoleData,
  deleteRateLimitData,
];
