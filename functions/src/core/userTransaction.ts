import type { User } from '@fresh-sheet/domain/accounts/user';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { requireActiveUser } from './authorization';
import { checkRateLimit, type RateLimit } from './rateLimit';
import type { ServerContext } from './serverContext';

/**
 * Runs a transaction that stores the uid or name of `uid`. It reads their document first, so it
 * either commits before a deletion starts, which then removes what it stored, or is refused.
 */
export function runUserTransaction<Result>(
  db: Firestore,
  uid: string,
  operation: (transaction: Transaction, user: User) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (transaction) =>
    operation(transaction, await requireActiveUser(db, uid, transaction)),
  );
}

/** `consumeRateLimit` for a limit whose subject is a uid. */
export function consumeUserRateLimit(
  context: ServerContext,
  limit: RateLimit,
  uid: string,
): Promise<void> {
  return runUserTransaction(context.db, uid, async (transaction) => {
    const recordUse = await checkRateLimit(context, transaction, limit, uid);
    recordUse();
  });
}
