import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Report } from '@fresh-sheet/domain/reports/report';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import { writeData } from './adminClient';
import { buildReport, buildReview } from './builders';

export async function createTestReport(overrides: Partial<Report>): Promise<Report> {
  const report = buildReport(overrides);
  await writeData(COLLECTIONS.reports, report.id, report);
  return report;
}

export async function createTestReview(overrides: Partial<Review>): Promise<Review> {
  const review = buildReview(overrides);
  await writeData(COLLECTIONS.reviews, review.id, review);
  return review;
}
