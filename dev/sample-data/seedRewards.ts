import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  getUserBadgeId,
  listQualifyingBadgeCodes,
  type UserBadge,
} from '@fresh-sheet/domain/rewards/badge';
import { REWARDS, type RewardCounts } from '@fresh-sheet/domain/rewards/points';
import type { Referral } from '@fresh-sheet/domain/rewards/referral';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getCyclicItem, type Sample } from './sample';

/** The Toronto members who joined with the skater's code. */
const SKATER_REFERRALS = [
  { memberIndex: 1, status: 'rewarded', ageDays: 26 },
  { memberIndex: 4, status: 'rewarded', ageDays: 12 },
  { memberIndex: 23, status: 'pending', ageDays: 2 },
] as const;

/** Old enough that signing in opens no celebration. */
const BADGE_AGE_MS = 20 * DAY_MS;

async function seedReferrals(db: Firestore, sample: Sample, now: number): Promise<void> {
  const referrerId = sample.users.skater.id;
  const batch = db.batch();
  for (const { memberIndex, status, ageDays } of SKATER_REFERRALS) {
    const { id, displayName } = getCyclicItem(sample.members.toronto, memberIndex);
    const createdAt = now - ageDays * DAY_MS;
    const referral: Referral = {
      id,
      referrerId,
      refereeId: id,
      refereeName: displayName,
      status,
      createdAt,
    };
    batch.set(db.collection(COLLECTIONS.referrals).doc(id), referral);
    batch.update(db.collection(COLLECTIONS.users).doc(id), { referredBy: referrerId });
  }
  await batch.commit();
}

async function countDocuments(query: Query): Promise<number> {
  const snapshot = await query.count().get();
  return snapshot.data().count;
}

async function seedUserTotals(db: Firestore, { id: userId }: User, now: number): Promise<void> {
  const referrals = db.collection(COLLECTIONS.referrals).where('referrerId', '==', userId);
  const counts: RewardCounts = {
    reportCount: await countDocuments(
      db.collection(COLLECTIONS.reports).where('userId', '==', userId),
    ),
    reviewCount: await countDocuments(
      db.collection(COLLECTIONS.reviews).where('userId', '==', userId),
    ),
    rewardedReferralCount: await countDocuments(referrals.where('status', '==', 'rewarded')),
  };
  const points = Object.values(REWARDS).reduce(
    (sum, reward) => sum + reward.points * counts[reward.countField],
    0,
  );

  const batch = db.batch();
  batch.update(db.collection(COLLECTIONS.users).doc(userId), { ...counts, points });
  for (const code of listQualifyingBadgeCodes(counts)) {
    const id = getUserBadgeId(userId, code);
    const badge: UserBadge = { id, userId, code, earnedAt: now - BADGE_AGE_MS };
    batch.set(db.collection(COLLECTIONS.badges).doc(id), badge);
  }
  await batch.commit();
}

/** Derives points and badges from the stored reports and reviews, so it runs after their seeders. */
export async function seedRewards(
  { db }: ServerContext,
  sample: Sample,
  now: number,
): Promise<void> {
  await seedReferrals(db, sample, now);
  const users = [...Object.values(sample.users), ...Object.values(sample.members).flat()];
  await Promise.all(users.map((user) => seedUserTotals(db, user, now)));
}
