import type { DeletionOptions } from '@fresh-sheet/domain/accounts/accountContracts';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { deleteDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { deleteRewardData } from '../rewards/deleteRewardData';

/** Removes one area's data about `uid`. It must be safe to run again after an interruption. */
type DeletionStep = (
  context: ServerContext,
  uid: string,
  options: DeletionOptions,
) => Promise<void>;

function deleteRateLimitData({ db }: ServerContext, uid: string): Promise<void> {
  return deleteDocuments(db.collection(COLLECTIONS.rateLimits).where('subject', '==', uid));
}

/** Run in order. Every area that stores a uid, a name or an address has a step here. */
export const DELETION_STEPS: DeletionStep[] = [deleteRewardData, deleteRateLimitData];
