import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Firestore } from 'firebase-admin/firestore';
import { getManagerUid } from '../core/authorization';
import { findUserReview } from './userReview';

/** Sets `isByManager` on the review by the rink's current manager, and clears it on any other. */
export async function markManagerReview(db: Firestore, rinkId: string): Promise<void> {
  const rinkReviews = db.collection(COLLECTIONS.reviews).where('rinkId', '==', rinkId);

  await db.runTransaction(async (transaction) => {
    const managerUid = await getManagerUid(db, rinkId, transaction);
    const managerReview = managerUid && (await findUserReview(db, transaction, managerUid, rinkId));
    const markedReviews = await transaction.get(rinkReviews.where('isByManager', '==', true));

    for (const review of markedReviews.docs) {
      if (managerReview && review.id === managerReview.id) continue;
      transaction.update(review.ref, { isByManager: false });
    }
    if (managerReview) transaction.update(managerReview.ref, { isByManager: true });
  });
}
