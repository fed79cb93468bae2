import type { BadgeCode } from '@fresh-sheet/domain/rewards/badge';

/** Each of these carries an `onAccent` icon, in both themes. */
export const BADGE_COLORS: Record<BadgeCode, string> = {
  first_report: '#5FE3FF',
  ice_scout: '#35D07F',
  reviewer: '#FFC23D',
  recruiter: '#B99AFF',
};
