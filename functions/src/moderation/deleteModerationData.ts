import type { DeletionOptions } from '@fresh-sheet/domain/accounts/accountContracts';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { deleteDocuments, updateDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

const SNAPSHOT_COLLECTIONS = [COLLECTIONS.contentFlags, COLLECTIONS.hiddenContent];

/**
 * Deletes a user's blocks and the copies of their content. Copies of reports and reviews that stay
 * public, the flags that they raised and the audit log are anonymized instead.
 */
export async function deleteModerationData(
  { db }: ServerContext,
  uid: string,
  { shouldDeleteContributions }: DeletionOptions,
): Promise<void> {
  const blocks = db.collection(COLLECTIONS.userBlocks);
  await deleteDocuments(blocks.where('userId', '==', uid));
  await deleteDocuments(blocks.where('blockedUserId', '==', uid));

  for (const collectionId of SNAPSHOT_COLLECTIONS) {
    const copies = db.collection(collectionId).where('content.authorId', '==', uid);
    if (!shouldDeleteContributions) {
      const contributionCopies = copies.where('content.kind', 'in', ['report', 'review']);
      await updateDocuments(contributionCopies, { 'content.authorId': null });
    }
    await deleteDocuments(copies);
  }

  const flags = db.collection(COLLECTIONS.contentFlags);
  await updateDocuments(flags.where('reporterId', '==', uid), { reporterId: null });

  const auditLog = db.collection(COLLECTIONS.auditLog);
  await updateDocuments(auditLog.where('moderatorId', '==', uid), { moderatorId: null });
  // The id of a listing is its owner's uid, and a reason may name them.
  const subjectEntries = auditLog.where('userId', '==', uid);
  await updateDocuments(subjectEntries, { userId: null, target: null, reason: null });
}
