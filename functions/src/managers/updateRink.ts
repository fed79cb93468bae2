import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { updateRinkContract } from '@fresh-sheet/domain/managers/managerContracts';
import { requireActiveRink } from '../core/authorization';
import type { ServerContext } from '../core/serverContext';
import { buildRinkUpdate } from '../rinks/buildRinkUpdate';

export async function updateRink(
  { db, clock }: ServerContext,
  _manager: User,
  { rinkId, edit }: CallableRequest<typeof updateRinkContract>,
): Promise<null> {
  await db.runTransaction(async (transaction) => {
    const rink = await requireActiveRink(db, rinkId, transaction);
    const update = await buildRinkUpdate(rink, edit, clock.now());
    transaction.update(db.collection(COLLECTIONS.rinks).doc(rinkId), update);
  });
  return null;
}
