import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type AuditDetails, buildAuditEntry } from '@fresh-sheet/domain/moderation/auditEntry';
import type { Transaction } from 'firebase-admin/firestore';
import { requireActiveUser } from '../core/authorization';
import type { ServerContext } from '../core/serverContext';

/**
 * Runs `action` in a transaction and commits the audit entries that it returns with its writes.
 * Work that cannot be part of the transaction follows from each entry, in `applyAuditEntry`.
 */
export function runAuditedAction(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  moderatorId: string | null,
  action: (transaction: Transaction) => Promise<AuditDetails[]>,
): Promise<null> {
  return db.runTransaction(async (transaction) => {
    // As in `runUserTransaction`. An operator's command has no `moderatorId`.
    if (moderatorId) await requireActiveUser(db, moderatorId, transaction);
    for (const details of await action(transaction)) {
      const reference = db.collection(COLLECTIONS.auditLog).doc();
      const entry = buildAuditEntry(reference.id, { ...details, moderatorId }, clock.now());
      transaction.create(reference, entry);
    }
    return null;
  });
}
