import type { User } from '@fresh-sheet/domain/accounts/user';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';

const dateFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium' });

/** Formats "Joined Oct 5, 2026 · 14 reports · 2 reviews". */
export function formatActivity(user: User): string {
  return joinDetails(
    `Joined ${dateFormat.format(user.createdAt)}`,
    formatCount(user.reportCount, 'report'),
    formatCount(user.reviewCount, 'review'),
  );
}
