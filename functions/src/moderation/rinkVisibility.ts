import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildOpeningSnapshot } from '@fresh-sheet/domain/moderation/buildSnapshots';
import type {
  hideRinkContract,
  restoreRinkContract,
} from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { Transaction } from 'firebase-admin/firestore';
import { requireActiveRink } from '../core/authorization';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { getOpeningReference } from '../openings/openingStore';
import { readUpcomingOpenings } from '../openings/readUpcomingOpenings';
import { setPhotoHidden } from '../photos/photoStore';
import { runAuditedAction } from './auditedAction';
import { deleteFlags, readFlags } from './flagResolution';
import { writeHiddenRecord } from './hiddenRecords';
import { requireRink } from './requireRink';

/** Triggers update the directory and the pin. The rules hide the reports, reviews and schedule. */
function writeRinkStatus(
  { db, clock }: ServerContext,
  transaction: Transaction,
  rink: Rink,
  status: 'active' | 'hidden',
): void {
  const reference = db.collection(COLLECTIONS.rinks).doc(rink.id);
  transaction.update(reference, { status, updatedAt: clock.now() });
  for (const photoUrl of rink.photoUrls) {
    setPhotoHidden(db, transaction, photoUrl, status === 'hidden');
  }
}

function hideOpening(context: ServerContext, transaction: Transaction, opening: Opening): void {
  transaction.update(getOpeningReference(context.db, opening.id), { isHidden: true });
  const content = buildOpeningSnapshot(opening);
  writeHiddenRecord(context, transaction, { content, isFromSuspension: false });
}

/** Also hides the rink's upcoming openings. After `restoreRink`, a moderator can restore each. */
export function hideRink(
  context: ServerContext,
  moderator: User,
  { rinkId, reason }: CallableRequest<typeof hideRinkContract>,
): Promise<null> {
  const { db } = context;
  return runAuditedAction(context, moderator.id, async (transaction) => {
    const rink = await requireActiveRink(db, rinkId, transaction);
    const flags = await readFlags(db, transaction, { kind: 'rink', id: rinkId });
    const openings = await readUpcomingOpenings(context, rinkId, transaction);

    deleteFlags(db, transaction, flags);
    for (const opening of openings) hideOpening(context, transaction, opening);
    writeRinkStatus(context, transaction, rink, 'hidden');
    return [{ action: 'rink_hidden', rink, reason }];
  });
}

export function restoreRink(
  context: ServerContext,
  moderator: User,
  { rinkId }: CallableRequest<typeof restoreRinkContract>,
): Promise<null> {
  return runAuditedAction(context, moderator.id, async (transaction) => {
    const rink = await requireRink(context.db, rinkId, transaction);
    if (rink.status !== 'hidden') {
      throw new RefusalError('already_handled', `rinkId "${rinkId}" has status "${rink.status}"`);
    }

    writeRinkStatus(context, transaction, rink, 'active');
    return [{ action: 'rink_restored', rink }];
  });
}
