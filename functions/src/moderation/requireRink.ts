import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents';
import { RefusalError } from '../core/refusalError';

/** Unlike `requireActiveRink`, it also returns a pending or hidden rink. */
export async function requireRink(
  db: Firestore,
  transaction: Transaction,
  rinkId: string,
): Promise<Rink> {
  const reference = db.collection(COLLECTIONS.rinks).doc(rinkId);
  const rink = await readDocument(reference, rinkSchema, transaction);
  if (rink) return rink;
  throw new RefusalError('rink_not_found', `rinkId "${rinkId}" not found in rinks`);
}
