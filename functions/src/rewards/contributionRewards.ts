import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  getUserBadgeId,
  listQualifyingBadgeCodes,
  type UserBadge,
} from '@fresh-sheet/domain/rewards/badge';
import { REWARDS, type RewardKind } from '@fresh-sheet/domain/rewards/points';
import { referralSchema } from '@fresh-sheet/domain/rewards/referral';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { readUser } from '../core/documentReaders';
import { readDocument } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

type ContributionKind = Exclude<RewardKind, 'referral'>;

/** Returns the function that gives `user` the points and new badges for one act of `kind`. */
async function prepareUserReward(
  { db, clock }: ServerContext,
  transaction: Transaction,
  user: User,
  kind: RewardKind,
): Promise<() => void> {
  const { points, countField } = REWARDS[kind];
  const totals = { points: user.points + points, [countField]: user[countField] + 1 };
  const badges = db.collection(COLLECTIONS.badges);

  const newBadges: UserBadge[] = [];
  for (const code of listQualifyingBadgeCodes({ ...user, ...totals })) {
    const id = getUserBadgeId(user.id, code);
    const snapshot = await transaction.get(badges.doc(id));
    if (!snapshot.exists) newBadges.push({ id, userId: user.id, code, earnedAt: clock.now() });
  }

  return () => {
    transaction.update(db.collection(COLLECTIONS.users).doc(user.id), totals);
    for (const badge of newBadges) transaction.create(badges.doc(badge.id), badge);
  };
}

/** Returns null unless `referee` has a pending referral from an active user. */
async function prepareReferralReward(
  context: ServerContext,
  transaction: Transaction,
  referee: User,
): Promise<(() => void) | null> {
  if (!referee.referredBy) return null;

  const referralReference = context.db.collection(COLLECTIONS.referrals).doc(referee.id);
  const referral = await readDocument(referralReference, referralSchema, transaction);
  if (referral?.status !== 'pending') return null;

  const referrer = await readUser(context.db, referral.referrerId, transaction);
  if (referrer?.status !== 'active') return null;

  const rewardReferrer = await prepareUserReward(context, transaction, referrer, 'referral');
  return () => {
    transaction.update(referralReference, { status: 'rewarded' });
    rewardReferrer();
  };
}

/**
 * Reads what a new report or review earns: points, badges and the referrer's reward. `author` must
 * come from `transaction`. Returns the function that writes it; call that after the last read.
 */
export async function prepareRewards(
  context: ServerContext,
  transaction: Transaction,
  author: User,
  kind: ContributionKind,
): Promise<() => void> {
  const rewardAuthor = await prepareUserReward(context, transaction, author, kind);
  const rewardReferrer = await prepareReferralReward(context, transaction, author);

  return () => {
    rewardAuthor();
    rewardReferrer?.();
  };
}

/**
 * Takes back the points and count of a contribution that its author deletes, so that posting it
 * again gains nothing. Badges and a rewarded referral stay, since each is granted only once.
 */
export function revokeRewards(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  kind: ContributionKind,
): void {
  const { points, countField } = REWARDS[kind];
  transaction.update(db.collection(COLLECTIONS.users).doc(uid), {
    points: FieldValue.increment(-points),
    [countField]: FieldValue.increment(-1),
  });
}
