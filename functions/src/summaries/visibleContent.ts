import type { Firestore, Query } from 'firebase-admin/firestore';

export function queryVisibleContent(db: Firestore, collectionId: string, rinkId: string): Query {
  return db.collection(collectionId).where('rinkId', '==', rinkId).where('status', '==', 'visible');
}
