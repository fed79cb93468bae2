import { getAverageRating, starCountsSchema } from '@fresh-sheet/domain/reviews/starCounts';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

/** Returns null when the rink summary is missing, malformed or has too few reviews. */
export function parseAverageRating(summary: DocumentSnapshot): number | null {
  const starCounts = starCountsSchema.safeParse(summary.get('starCounts')).data;
  return starCounts ? getAverageRating(starCounts) : null;
}
