import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

/** Returns null when the rink is missing, not active or malformed. */
export function parseActiveRink(snapshot: DocumentSnapshot): Rink | null {
  if (snapshot.get('status') !== 'active') return null;
  const result = rinkSchema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  logger.warn(`rinkId "${snapshot.id}" is malformed and is treated as not listed`);
  return null;
}

export async function readActiveRink(db: Firestore, rinkId: string): Promise<Rink | null> {
  return parseActiveRink(await db.collection(COLLECTIONS.rinks).doc(rinkId).get());
}

export async function readActiveRinks(db: Firestore): Promise<Rink[]> {
  const { docs } = await db.collection(COLLECTIONS.rinks).where('status', '==', 'active').get();
  return docs.flatMap((snapshot) => parseActiveRink(snapshot) ?? []);
}
