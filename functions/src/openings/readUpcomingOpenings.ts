import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { isUpcoming, type Opening, openingSchema } from '@fresh-sheet/domain/openings/opening';
import type { Transaction } from 'firebase-admin/firestore';
import { parseValidDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/** Returns the games at `rinkId` that have neither started nor been cancelled, hidden ones too. */
export async function readUpcomingOpenings(
  { db, clock }: ServerContext,
  rinkId: string,
  transaction?: Transaction,
): Promise<Opening[]> {
  const query = db
    .collection(COLLECTIONS.benchOpenings)
    .where('rinkId', '==', rinkId)
    .where('status', 'in', ['open', 'filled']);
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return parseValidDocuments(docs, openingSchema).filter((opening) =>
    isUpcoming(opening, clock.now()),
  );
}
