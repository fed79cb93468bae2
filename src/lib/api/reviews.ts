import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Review, reviewSchema } from '@fresh-sheet/domain/reviews/review';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { buildPrivateKey, buildPublicKey } from '@/lib/offline/queryKeys';
import { queryRinkContributions, queryUserContributions } from './contributionQueries';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';

const NEWEST_FIRST = orderBy('createdAt', 'desc');

export function createRinkReviewsSource(
  firebase: FirebaseClient,
  rinkId: string,
  maxCount: number,
): LiveSource<Review[]> {
  const reviews = queryRinkContributions(firebase, COLLECTIONS.reviews, rinkId);
  const page = query(reviews, NEWEST_FIRST, limit(maxCount));
  return createListSource(buildPublicKey('reviews', rinkId), page, reviewSchema);
}

export function createUserReviewsSource(
  firebase: FirebaseClient,
  uid: string,
  maxCount: number,
): LiveSource<Review[]> {
  const reviews = queryUserContributions(firebase, COLLECTIONS.reviews, uid);
  const page = query(reviews, NEWEST_FIRST, limit(maxCount));
  return createListSource(buildPrivateKey(uid, 'reviews'), page, reviewSchema);
}

/** The list holds the one review that `uid` wrote for `rinkId`, or nothing. */
export function createOwnReviewSource(
  firebase: FirebaseClient,
  uid: string,
  rinkId: string,
): LiveSource<Review[]> {
  const reviews = queryUserContributions(firebase, COLLECTIONS.reviews, uid);
  const ownReview = query(reviews, where('rinkId', '==', rinkId), limit(1));
  return createListSource(buildPrivateKey(uid, 'ownReview', rinkId), ownReview, reviewSchema);
}
