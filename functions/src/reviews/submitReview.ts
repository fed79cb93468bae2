import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import type { submitReviewContract } from '@fresh-sheet/domain/reviews/reviewContracts';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { Transaction } from 'firebase-admin/firestore';
import { getManagerUid, requireActiveRink } from '../core/authorization';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { prepareRewards } from '../rewards/contributionRewards';
import { commitSubmissionOnce } from '../submissions/submissionReceipts';
import { findUserReview } from './userReview';

const REVIEW_RATE_LIMIT: RateLimit = { name: 'reviews', maxCount: 20, windowMs: HOUR_MS };

type ReviewRequest = CallableRequest<typeof submitReviewContract>;

async function saveReview(
  context: ServerContext,
  transaction: Transaction,
  author: User,
  { submissionId, rinkId, stars, body, visitedOn = null }: ReviewRequest,
): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const uid = author.id;
  const rink = await requireActiveRink(db, rinkId, transaction);
  if (visitedOn && visitedOn > getZonedTime(now, rink.timeZone).date) {
    throw new RefusalError('visit_date_in_future', `visitedOn "${visitedOn}" is after today`);
  }
  if ((await getManagerUid(db, rinkId, transaction)) === uid) {
    throw new RefusalError('manager_cannot_review', `uid "${uid}" manages rinkId "${rinkId}"`);
  }
  const storedReview = await findUserReview(db, transaction, uid, rinkId);
  if (storedReview?.get('status') === 'hidden') {
    throw new RefusalError('review_hidden', `reviewId "${storedReview.id}" has status "hidden"`);
  }
  const recordUse = await checkRateLimit(context, transaction, REVIEW_RATE_LIMIT, uid);
  const content = { stars, body, visitedOn, updatedAt: now };

  if (storedReview) {
    transaction.update(storedReview.ref, content);
  } else {
    const grantRewards = await prepareRewards(context, transaction, author, 'review');
    const review: Review = {
      id: submissionId,
      rinkId,
      rinkName: rink.name,
      userId: uid,
      authorName: author.displayName,
      ...content,
      managerReply: null,
      replyAt: null,
      isByManager: false,
      status: 'visible',
      createdAt: now,
    };
    transaction.create(db.collection(COLLECTIONS.reviews).doc(review.id), review);
    grantRewards();
  }
  recordUse();
}

export async function submitReview(
  context: ServerContext,
  user: User,
  request: ReviewRequest,
): Promise<null> {
  await commitSubmissionOnce(context, user, { ...request, kind: 'review' }, (transaction, author) =>
    saveReview(context, transaction, author, request),
  );
  return null;
}
