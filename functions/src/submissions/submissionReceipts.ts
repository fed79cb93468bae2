import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  getObservedAt,
  type Submission,
  type SubmissionKind,
} from '@fresh-sheet/domain/submissions/submission';
import type { Transaction } from 'firebase-admin/firestore';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runUserTransaction } from '../core/userTransaction';

const CONTENT_COLLECTIONS = { report: COLLECTIONS.reports, review: COLLECTIONS.reviews };

/** `submissionReceipts/{submissionId}`. It outlives the content, until the account is deleted. */
interface SubmissionReceipt {
  id: string;
  kind: SubmissionKind;
  userId: string;
  rinkId: string;
  observedAt: number;
}

/**
 * Runs `applySubmission` in a transaction that also stores the receipt of `submission`. When the
 * receipt exists, the request is a resend: it succeeds and changes nothing.
 */
export async function commitSubmissionOnce(
  { db, clock }: ServerContext,
  user: User,
  submission: Submission & { kind: SubmissionKind },
  applySubmission: (transaction: Transaction, author: User, observedAt: number) => Promise<void>,
): Promise<void> {
  const { submissionId: id, expectedUid, kind, rinkId } = submission;
  if (expectedUid !== user.id) {
    throw new RefusalError('account_mismatch', `expectedUid "${expectedUid}" is not the caller`);
  }
  const observedAt = getObservedAt(submission, clock.now());
  const receiptReference = db.collection(COLLECTIONS.submissionReceipts).doc(id);
  const contentReference = db.collection(CONTENT_COLLECTIONS[kind]).doc(id);

  await runUserTransaction(db, user.id, async (transaction, author) => {
    const [storedReceipt, content] = await transaction.getAll(receiptReference, contentReference);
    if (storedReceipt?.get('userId') === user.id && storedReceipt.get('kind') === kind) return;
    // A former member's content has no receipt.
    if (storedReceipt?.exists || content?.exists) {
      throw new RefusalError('submission_id_conflict', `submissionId "${id}" is already in use`);
    }

    await applySubmission(transaction, author, observedAt);
    const receipt: SubmissionReceipt = { id, kind, userId: user.id, rinkId, observedAt };
    transaction.create(receiptReference, receipt);
  });
}
