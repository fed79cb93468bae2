import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { reviewSchema, STAR_VALUES } from '@fresh-sheet/domain/reviews/review';
import { type StarCounts, starCountsSchema } from '@fresh-sheet/domain/reviews/starCounts';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { parseValidDocuments } from '../core/documents';
import { queryVisibleContent } from './visibleContent';

const NEWEST_REVIEW_COUNT = 3;

async function readStarCounts(transaction: Transaction, reviews: Query): Promise<StarCounts> {
  const entries = await Promise.all(
    STAR_VALUES.map(async (stars) => {
      const snapshot = await transaction.get(reviews.where('stars', '==', stars).count());
      return [stars, snapshot.data().count];
    }),
  );
  return starCountsSchema.parse(Object.fromEntries(entries));
}

/**
 * Derives the review fields of a rink's summary from its current reviews. It costs eight reads:
 * three reviews and five counts, each billed as one read per 1,000 matches.
 */
export async function refreshReviewSummary(db: Firestore, rinkId: string): Promise<void> {
  const visibleReviews = queryVisibleContent(db, COLLECTIONS.reviews, rinkId);

  await db.runTransaction(async (transaction) => {
    const [starCounts, newestSnapshot] = await Promise.all([
      readStarCounts(transaction, visibleReviews.where('isByManager', '==', false)),
      transaction.get(visibleReviews.orderBy('createdAt', 'desc').limit(NEWEST_REVIEW_COUNT)),
    ]);
    transaction.set(
      db.collection(COLLECTIONS.rinkSummaries).doc(rinkId),
      {
        id: rinkId,
        starCounts,
        newestReviews: parseValidDocuments(newestSnapshot.docs, reviewSchema),
      },
      { merge: true },
    );
  });
}
