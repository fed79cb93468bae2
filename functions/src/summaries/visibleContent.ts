import type { Firestore, Query, QuerySnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

export function queryVisibleContent(db: Firestore, collectionId: string, rinkId: string): Query {
  return db.collection(collectionId).where('rinkId', '==', rinkId).where('status', '==', 'visible');
}

/** Leaves malformed documents out, because throwing would make a trigger retry without end. */
export function parseValidDocuments<Item>(
  snapshot: QuerySnapshot,
  schema: z.ZodType<Item>,
): Item[] {
  return snapshot.docs.flatMap((document) => schema.safeParse(document.data()).data ?? []);
}
