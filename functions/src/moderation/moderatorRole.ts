import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { requireActiveUser } from '../core/authorization';
import type { ServerContext } from '../core/serverContext';
import { runAuditedAction } from './auditedAction';

/** Grants or revokes the role. Only an operator does this, so it has no callable. */
export async function setModeratorRole(
  context: Pick<ServerContext, 'db' | 'clock'>,
  userId: string,
  isModerator: boolean,
): Promise<void> {
  const reference = context.db.collection(COLLECTIONS.moderators).doc(userId);

  await runAuditedAction(context, null, async (transaction) => {
    if ((await transaction.get(reference)).exists === isModerator) return [];
    if (!isModerator) {
      transaction.delete(reference);
      return [{ action: 'moderator_revoked', userId }];
    }
    await requireActiveUser(context.db, userId, transaction);
    transaction.create(reference, { userId, createdAt: context.clock.now() });
    return [{ action: 'moderator_granted', userId }];
  });
}
