import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readRink } from '../core/documentReaders';
import { RefusalError } from '../core/refusalError';

/** Unlike `requireActiveRink`, it also returns a pending or hidden rink. */
export async function requireRink(
  db: Firestore,
  rinkId: string,
  transaction: Transaction,
): Promise<Rink> {
  const rink = await readRink(db, rinkId, transaction);
  if (rink) return rink;
  throw new RefusalError('rink_not_found', `rinkId "${rinkId}" not found in rinks`);
}
