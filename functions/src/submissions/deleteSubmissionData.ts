import type { DeletionOptions } from '@fresh-sheet/domain/accounts/accountContracts';
import type { Author } from '@fresh-sheet/domain/accounts/author';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { deleteDocuments, updateDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

const FORMER_MEMBER: Author = { userId: null, authorName: null };

/** Anonymizes or deletes a user's reports and reviews. Triggers correct summaries and photos. */
export async function deleteSubmissionData(
  { db }: ServerContext,
  uid: string,
  { shouldDeleteContributions }: DeletionOptions,
): Promise<void> {
  for (const collectionId of [COLLECTIONS.reports, COLLECTIONS.reviews]) {
    const contributions = db.collection(collectionId).where('userId', '==', uid);
    if (shouldDeleteContributions) await deleteDocuments(contributions);
    else await updateDocuments(contributions, FORMER_MEMBER);
  }
  await deleteDocuments(db.collection(COLLECTIONS.submissionReceipts).where('userId', '==', uid));
}
