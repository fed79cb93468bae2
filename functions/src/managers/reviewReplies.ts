import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type {
  removeReplyContract,
  saveReplyContract,
} from '@fresh-sheet/domain/managers/managerContracts';
import { type Review, reviewSchema } from '@fresh-sheet/domain/reviews/review';
import { requireActiveRink } from '../core/authorization';
import { readDocument } from '../core/documents';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { sendNotifications } from '../notifications/sendNotifications';

type ReviewTarget = CallableRequest<typeof removeReplyContract>;

/** Sets the reply of a visible review of the rink, and returns the review as it was before. */
function setReply(
  { db, clock }: ServerContext,
  { rinkId, reviewId }: ReviewTarget,
  managerReply: string | null,
): Promise<Review> {
  const reference = db.collection(COLLECTIONS.reviews).doc(reviewId);

  return db.runTransaction(async (transaction) => {
    const review = await readDocument(reference, reviewSchema, transaction);
    if (review?.rinkId !== rinkId || review.status !== 'visible') {
      const message = `reviewId "${reviewId}" is not a visible review of rinkId "${rinkId}"`;
      throw new RefusalError('content_not_found', message);
    }
    if (review.managerReply !== managerReply) {
      transaction.update(reference, { managerReply, replyAt: managerReply ? clock.now() : null });
    }
    return review;
  });
}

export async function saveReply(
  context: ServerContext,
  _manager: User,
  request: CallableRequest<typeof saveReplyContract>,
): Promise<null> {
  const rink = await requireActiveRink(context.db, request.rinkId);
  const review = await setReply(context, request, request.text);
  if (!review.userId || review.isByManager) return null;

  // It is sent once per review and quotes nothing, so it stays true when the reply is edited.
  await sendNotifications(context, [review.userId], {
    key: review.id,
    kind: 'review_reply',
    title: rink.name,
    body: 'The rink replied to your review.',
    path: APP_PATHS.myReviews,
    actorId: null,
  });
  return null;
}

export async function removeReply(
  context: ServerContext,
  _manager: User,
  request: ReviewTarget,
): Promise<null> {
  await setReply(context, request, null);
  return null;
}
