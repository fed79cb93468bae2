import type { DeletionOptions } from '@fresh-sheet/domain/accounts/accountContracts';
import { userSchema } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { z } from 'zod';
import type { PublicCaller } from '../core/callables';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { DELETION_STEPS } from './deletionSteps';
import { getEmailHistoryReference } from './emailHistory';

/** The user document is deleted last, so it records a deletion in progress and its options. */
const deletionStateSchema = z.object({
  status: userSchema.shape.status,
  shouldDeleteContributions: z.boolean().default(false),
});

/** From this write on, the rules and every callable refuse the account. */
async function markAccountDeleting(
  context: ServerContext,
  uid: string,
  options: DeletionOptions,
): Promise<void> {
  const userReference = context.db.collection(COLLECTIONS.users).doc(uid);

  await context.db.runTransaction(async (transaction) => {
    const state = await readDocument(userReference, deletionStateSchema, transaction);
    if (!state || state.status === 'deleting') return;

    if (state.status === 'suspended') {
      const { email = '' } = await context.auth.getUser(uid);
      const historyReference = getEmailHistoryReference(context, email);
      transaction.set(historyReference, { isSuspended: true }, { merge: true });
    }
    transaction.update(userReference, { status: 'deleting', ...options });
  });
}

/** Does nothing unless the account of `uid` has status "deleting". */
export async function finishAccountDeletion(context: ServerContext, uid: string): Promise<void> {
  const userReference = context.db.collection(COLLECTIONS.users).doc(uid);
  const state = await readDocument(userReference, deletionStateSchema);
  if (state?.status !== 'deleting') return;

  for (const deleteAreaData of DELETION_STEPS) await deleteAreaData(context, uid, state);

  const { users: authUsers } = await context.auth.getUsers([{ uid }]);
  if (authUsers.length > 0) await context.auth.deleteUser(uid);
  await userReference.delete();
}

export async function deleteAccountByUid(
  context: ServerContext,
  uid: string,
  options: DeletionOptions,
): Promise<void> {
  await markAccountDeleting(context, uid, options);
  await finishAccountDeletion(context, uid);
}

/** Needs only an ID token, because a suspended or partly deleted account may be deleted too. */
export async function deleteAccount(
  context: ServerContext,
  { uid }: PublicCaller,
  options: DeletionOptions,
): Promise<null> {
  if (!uid) throw new RefusalError('sign_in_required', 'deleteAccount requires an ID token');
  await deleteAccountByUid(context, uid, options);
  return null;
}

export async function finishInterruptedDeletions(context: ServerContext): Promise<void> {
  const query = context.db.collection(COLLECTIONS.users).where('status', '==', 'deleting');
  await processDocuments(query, ({ id: uid }) => finishAccountDeletion(context, uid));
}
