import { DAY_MS } from '../time/durations';
import { BADGE_CODES, BADGES, type BadgeCode, type UserBadge } from './badge';
import type { RewardCounts } from './points';

/** Covers a badge earned while the app was closed, without replaying old ones on a new phone. */
const CELEBRATION_MAX_AGE_MS = 7 * DAY_MS;

export interface BadgeProgress {
  code: BadgeCode;
  /** Never more than `requiredCount`. */
  completedCount: number;
  requiredCount: number;
  isEarned: boolean;
  earnedAt: number | null;
}

export function listBadgeProgress(
  counts: RewardCounts,
  earnedBadges: UserBadge[],
): BadgeProgress[] {
  return BADGE_CODES.map((code) => {
    const { countField, requiredCount } = BADGES[code];
    const earnedAt = earnedBadges.find((badge) => badge.code === code)?.earnedAt ?? null;
    const isEarned = earnedAt !== null || counts[countField] >= requiredCount;
    const completedCount = isEarned ? requiredCount : counts[countField];
    return { code, completedCount, requiredCount, isEarned, earnedAt };
  });
}

/** Returns the newest badge earned after `lastCelebratedAt` and within the last week. */
export function findBadgeToCelebrate(
  earnedBadges: UserBadge[],
  lastCelebratedAt: number,
  now: number,
): UserBadge | null {
  const cutoff = Math.max(lastCelebratedAt, now - CELEBRATION_MAX_AGE_MS);
  const [newestBadge] = earnedBadges
    .filter(({ earnedAt }) => earnedAt > cutoff)
    .sort((first, second) => second.earnedAt - first.earnedAt);
  return newestBadge ?? null;
}
