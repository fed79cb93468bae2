import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { DAY_MS, HOUR_MS } from '@fresh-sheet/domain/time/durations';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { getCyclicItem, type Sample, type SampleCity } from './sample';
import { getSampleAuthor } from './sampleAuthors';
import { GENERAL_REVIEW_ROWS, REVIEW_ROWS_BY_RINK_ID, type ReviewRow } from './sampleReviewRows';

const GENERAL_REVIEW_COUNTS = [4, 3, 0, 5, 1, 3, 0];

function listGeneralRows(rinkIndex: number): ReviewRow[] {
  return Array.from({ length: getCyclicItem(GENERAL_REVIEW_COUNTS, rinkIndex) }, (_, rowIndex) =>
    getCyclicItem(GENERAL_REVIEW_ROWS, Math.floor(rinkIndex / 2) + rowIndex),
  );
}

function buildReview(
  rink: Rink,
  author: User | null,
  row: ReviewRow,
  rowIndex: number,
  newestCreatedAt: number,
): Review {
  const createdAt = newestCreatedAt - rowIndex * (rowIndex + 1) * DAY_MS;
  return {
    id: `${rink.id}-review-${rowIndex}`,
    rinkId: rink.id,
    rinkName: rink.name,
    userId: author?.id ?? null,
    authorName: author?.displayName ?? null,
    stars: row.stars,
    body: row.body,
    visitedOn: rowIndex % 2 === 0 ? getZonedTime(createdAt - DAY_MS, rink.timeZone).date : null,
    managerReply: row.managerReply ?? null,
    replyAt: row.managerReply ? createdAt + DAY_MS : null,
    isByManager: false,
    status: 'visible',
    createdAt,
    updatedAt: createdAt,
  };
}

function buildCityReviews(sample: Sample, city: SampleCity, now: number): Review[] {
  const namedAuthors = { ...sample.users, formerMember: null };

  return sample.cityRinks[city].flatMap((rink, rinkIndex) => {
    const rows = REVIEW_ROWS_BY_RINK_ID[rink.id] ?? listGeneralRows(rinkIndex);
    const newestCreatedAt = now - (5 + 17 * rinkIndex) * HOUR_MS;
    return rows.map((row, rowIndex) => {
      const member = getSampleAuthor(sample, city, 2 * rinkIndex + rowIndex);
      const author = row.author ? namedAuthors[row.author] : member;
      return buildReview(rink, author, row, rowIndex, newestCreatedAt);
    });
  });
}

export async function seedReviews(
  { db }: ServerContext,
  sample: Sample,
  now: number,
): Promise<void> {
  const batch = db.batch();
  for (const city of ['toronto', 'minneapolis'] as const) {
    for (const review of buildCityReviews(sample, city, now)) {
      batch.set(db.collection(COLLECTIONS.reviews).doc(review.id), review);
    }
  }
  await batch.commit();
}
