import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import type { deleteReviewContract } from '@fresh-sheet/domain/reviews/reviewContracts';
import type { ServerContext } from '../core/serverContext';
import { revokeRewards } from '../rewards/contributionRewards';
import { findUserReview } from './userReview';

/** Succeeds when the review is already gone, so that a retry after a lost reply is harmless. */
export async function deleteReview(
  { db }: ServerContext,
  user: User,
  { rinkId }: CallableRequest<typeof deleteReviewContract>,
): Promise<null> {
  await db.runTransaction(async (transaction) => {
    const review = await findUserReview(db, transaction, user.id, rinkId);
    if (!review) return;
    transaction.delete(review.ref);
    revokeRewards(db, transaction, user.id, 'review');
  });
  return null;
}
