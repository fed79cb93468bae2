import type { DeletionOptions } from '@fresh-sheet/domain/accounts/accountContracts';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { deleteDocuments, updateDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { deleteFreeAgencyData } from '../free-agency/deleteFreeAgencyData';
import { deleteModerationData } from '../moderation/deleteModerationData';
import { deleteNotificationData } from '../notifications/deleteNotificationData';
import { deleteOpeningData } from '../openings/deleteOpeningData';
import { deleteRewardData } from '../rewards/deleteRewardData';
import { deleteRinkData } from '../rinks/deleteRinkData';
import { deleteScheduleData } from '../schedules/deleteScheduleData';
import { deleteSubmissionData } from '../submissions/deleteSubmissionData';

/** Removes one area's data about `uid`. It must be safe to run again after an interruption. */
type DeletionStep = (
  context: ServerContext,
  uid: string,
  options: DeletionOptions,
) => Promise<void>;

async function deleteRoleData({ db }: ServerContext, uid: string): Promise<void> {
  const managerRoles = await db.collection(COLLECTIONS.managers).where('userId', '==', uid).get();
  for (const { id: rinkId, ref: managerReference } of managerRoles.docs) {
    // A query, unlike a reference, does not fail when the rink no longer exists.
    const rinkQuery = db.collection(COLLECTIONS.rinks).where('id', '==', rinkId);
    await updateDocuments(rinkQuery, { hasManager: false });
    await managerReference.delete();
  }
  await db.collection(COLLECTIONS.moderators).doc(uid).delete();
}

function deleteRateLimitData({ db }: ServerContext, uid: string): Promise<void> {
  return deleteDocuments(db.collection(COLLECTIONS.rateLimits).where('subject', '==', uid));
}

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
