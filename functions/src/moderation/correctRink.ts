import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { correctRinkContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { ServerContext } from '../core/serverContext';
import { buildRinkUpdate } from '../rinks/buildRinkUpdate';
import { runAuditedAction } from './auditedAction';
import { requireRink } from './requireRink';

/** Edits a rink of any status. */
export function correctRink(
  context: ServerContext,
  moderator: User,
  { rinkId, edit }: CallableRequest<typeof correctRinkContract>,
): Promise<null> {
  const { db, clock } = context;
  return runAuditedAction(context, moderator.id, async (transaction) => {
    const rink = await requireRink(db, rinkId, transaction);
    const { editedFields, updatedAt, ...changes } = await buildRinkUpdate(rink, edit, clock.now());
    const fieldNames = Object.keys(changes);
    if (fieldNames.length === 0) return [];

    const reference = db.collection(COLLECTIONS.rinks).doc(rinkId);
    transaction.update(reference, { ...changes, editedFields, updatedAt });
    return [{ action: 'rink_edited', rink: { ...rink, ...changes }, fieldNames }];
  });
}
