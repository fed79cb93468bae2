import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Firestore, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

/** Returns the one review that `uid` wrote for `rinkId`, visible or hidden, or null. */
export async function findUserReview(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  rinkId: string,
): Promise<QueryDocumentSnapshot | null> {
  const snapshot = await transaction.get(
    db.collection(COLLECTIONS.reviews).where('userId', '==', uid).where('rinkId', '==', rinkId),
  );
  return snapshot.docs[0] ?? null;
}
