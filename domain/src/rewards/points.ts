import type { User } from '../accounts/user';

export type RewardCounts = Pick<User, 'reportCount' | 'reviewCount' | 'rewardedReferralCount'>;

export type RewardKind = 'report' | 'review' | 'referral';

/** What each act is worth, and the field of the user document that counts it. */
export const REWARDS: Record<RewardKind, { points: number; countField: keyof RewardCounts }> = {
  report: { points: 5, countField: 'reportCount' },
  review: { points: 3, countField: 'reviewCount' },
  referral: { points: 20, countField: 'rewardedReferralCount' },
};
