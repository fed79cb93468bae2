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

/**
 * Every area that stores a uid, a name or an address has a step here. They run in order: a flag or
 * a moderator's action copies a uid from a role or from content, so moderation follows those.
 */
export const DELETION_STEPS: DeletionStep[] = [
  deleteRoleData,
  deleteOpeningData,
  deleteFreeAgencyData,
  deleteSubmissionData,
  deleteRinkData,
  deleteScheduleData,
  deleteRewardData,
  deleteModerationData,
  deleteNotificationData,
  deleteRateLimitData,
];
