import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildTargetDetails } from '@fresh-sheet/domain/moderation/auditEntry';
import { type FlagTarget, getTargetKey } from '@fresh-sheet/domain/moderation/contentTarget';
import { type Flag, flagSchema } from '@fresh-sheet/domain/moderation/flag';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocuments } from '../core/documents';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runAuditedAction } from './auditedAction';

export function readFlags(
  db: Firestore,
  transaction: Transaction,
  target: FlagTarget,
): Promise<Flag[]> {
  const flags = db.collection(COLLECTIONS.contentFlags);
  return readDocuments(
    flags.where('targetKey', '==', getTargetKey(target)),
    flagSchema,
    transaction,
  );
}

export function deleteFlags(db: Firestore, transaction: Transaction, flags: Flag[]): void {
  for (const { id } of flags) transaction.delete(db.collection(COLLECTIONS.contentFlags).doc(id));
}

/** Removes the flags on `target` from the queue and leaves the target as it is. */
export function closeFlags(
  context: ServerContext,
  moderator: User,
  target: FlagTarget,
): Promise<null> {
  const { db } = context;
  return runAuditedAction(context, moderator.id, async (transaction) => {
    const flags = await readFlags(db, transaction, target);
    const [firstFlag] = flags;
    if (!firstFlag) {
      throw new RefusalError('already_handled', `${target.kind} "${target.id}" has no flags`);
    }
    deleteFlags(db, transaction, flags);
    return [buildTargetDetails('flags_closed', firstFlag.content)];
  });
}
