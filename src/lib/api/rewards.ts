import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { BADGE_CODES, type UserBadge, userBadgeSchema } from '@fresh-sheet/domain/rewards/badge';
import { type Referral, referralSchema } from '@fresh-sheet/domain/rewards/referral';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';

/** The badges that `holderId` has earned, as read by the signed-in user `uid`. */
export function createBadgesSource(
  firebase: FirebaseClient,
  uid: string,
  holderId: string = uid,
): LiveSource<UserBadge[]> {
  const badgesQuery = query(
    collection(firebase.firestore, COLLECTIONS.badges),
    where('userId', '==', holderId),
    limit(BADGE_CODES.length),
  );
  return createListSource(buildPrivateKey(uid, 'badges', holderId), badgesQuery, userBadgeSchema);
}

export function createReferralsSource(
  firebase: FirebaseClient,
  uid: string,
  maxCount: number,
): LiveSource<Referral[]> {
  const referralsQuery = query(
    collection(firebase.firestore, COLLECTIONS.referrals),
    where('referrerId', '==', uid),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return createListSource(buildPrivateKey(uid, 'referrals'), referralsQuery, referralSchema);
}
