import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildReplySnapshot } from '@fresh-sheet/domain/moderation/buildSnapshots';
import { reviewSchema } from '@fresh-sheet/domain/reviews/review';
import { readDocument } from '../../core/documents';
import { RefusalError } from '../../core/refusalError';
import type { ContentStore } from './contentStore';

/** Rules cannot hide one field, so a hidden reply is removed from its review. */
export const replyStore: ContentStore = {
  readVisible: async (db, transaction, reviewId) => {
    const reference = db.collection(COLLECTIONS.reviews).doc(reviewId);
    const review = await readDocument(reference, reviewSchema, transaction);
    const snapshot = review && buildReplySnapshot(review);
    if (!snapshot) return null;
    return {
      snapshot,
      hide: () => transaction.update(reference, { managerReply: null, replyAt: null }),
    };
  },
  prepareRestore: async (db, transaction, { id, text, postedAt }) => {
    const reference = db.collection(COLLECTIONS.reviews).doc(id);
    const review = await readDocument(reference, reviewSchema, transaction);
    if (!review) return null;
    if (review.managerReply !== null) {
      throw new RefusalError('reply_replaced', `reviewId "${id}" has a newer managerReply`);
    }
    return () => transaction.update(reference, { managerReply: text, replyAt: postedAt });
  },
};
