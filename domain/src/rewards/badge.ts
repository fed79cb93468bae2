import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import type { RewardCounts } from './points';

export const BADGE_CODES = ['first_report', 'ice_scout', 'reviewer', 'recruiter'] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

interface Badge {
  name: string;
  /** How to earn it, in the user's words. */
  rule: string;
  congratulation: string;
  countField: keyof RewardCounts;
  requiredCount: number;
}

export const BADGES: Record<BadgeCode, Badge> = {
  first_report: {
    name: 'First Report',
    rule: 'File your first ice report.',
    congratulation: 'Your first report is in. Someone will skate on better ice because of it.',
    countField: 'reportCount',
    requiredCount: 1,
  },
  ice_scout: {
    name: 'Ice Scout',
    rule: 'File 10 ice reports.',
    congratulation: 'Ten reports filed. Skaters near you know what to expect before they lace up.',
    countField: 'reportCount',
    requiredCount: 10,
  },
  reviewer: {
    name: 'Reviewer',
    rule: 'Review 5 rinks.',
    congratulation: 'Five rinks reviewed. Newcomers will know where to go.',
    countField: 'reviewCount',
    requiredCount: 5,
  },
  recruiter: {
    name: 'Recruiter',
    rule: 'Invite 3 friends who each post a report or review.',
    congratulation: 'Hat trick! Three friends joined and pitched in.',
    countField: 'rewardedReferralCount',
    requiredCount: 3,
  },
};

/** `badges/{userId}_{code}`. A badge stays earned when its count later falls. */
export const userBadgeSchema = z.object({
  id: documentIdSchema,
  userId: documentIdSchema,
  code: z.enum(BADGE_CODES),
  earnedAt: epochMsSchema,
});
export type UserBadge = z.infer<typeof userBadgeSchema>;

export function getUserBadgeId(userId: string, code: BadgeCode): string {
  return `${userId}_${code}`;
}

export function listQualifyingBadgeCodes(counts: RewardCounts): BadgeCode[] {
  return BADGE_CODES.filter((code) => {
    const { countField, requiredCount } = BADGES[code];
    return counts[countField] >= requiredCount;
  });
}
