import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import type { setOpeningStatusContract } from '@fresh-sheet/domain/openings/openingContracts';
import { applyStatus } from '@fresh-sheet/domain/openings/openingTransitions';
import type { ServerContext } from '../core/serverContext';
import { requireOpeningState, requirePoster, writeTransition } from './openingStore';

export async function setOpeningStatus(
  { db, clock }: ServerContext,
  user: User,
  { openingId, status }: CallableRequest<typeof setOpeningStatusContract>,
): Promise<null> {
  await db.runTransaction(async (transaction) => {
    const state = await requireOpeningState(db, transaction, openingId);
    requirePoster(state, user.id);
    writeTransition(db, transaction, state, applyStatus(state, status, clock.now()));
  });
  return null;
}
