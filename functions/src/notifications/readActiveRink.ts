import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { Firestore } from 'firebase-admin/firestore';
import { parseActiveRink } from '../directory/parseActiveRink';

/** Returns null when the rink is missing, not active or malformed, which no retry would change. */
export async function readActiveRink(db: Firestore, rinkId: string): Promise<Rink | null> {
  return parseActiveRink(await db.collection(COLLECTIONS.rinks).doc(rinkId).get());
}
