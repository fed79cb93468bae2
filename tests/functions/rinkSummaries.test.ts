import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import { rebuildSummaries } from '@fresh-sheet/functions/summaries/rebuildSummaries';
import { db, readData } from '../support/adminClient';
import { buildReview } from '../support/builders';
import { createSubmissionScenario, type SubmissionScenario } from '../support/submissionScenario';
import { createTestReport, createTestReview } from '../support/testContributions';
import { createTestRink } from '../support/testRinks';
import { createManagerRole } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';

const TORONTO_CELL_ID = 'dpz';
const MINNEAPOLIS_CELL_ID = '9zv';

describe('rebuildSummaries', () => {
  let scenario: SubmissionScenario;

  beforeEach(async () => {
    scenario = await createSubmissionScenario();
    scenario.context.clock.set(Date.parse('2027-01-08T12:00:00-05:00'));
  });

  async function rebuildAndReadSummary() {
    await rebuildSummaries(scenario.context.db, scenario.context.clock.now());
    const [summary] = await scenario.readAll(COLLECTIONS.rinkSummaries);
    const [cell] = await scenario.readAll(COLLECTIONS.conditionCells);
    return { summary, condition: cell?.conditions?.[scenario.rink.id] };
  }

  it('colors no pin for a report sent 26 h after it was filed', async () => {
    await scenario.sendReport({ rating: 5, filedAt: 0, sentAt: 26 * HOUR_MS });

    const { summary, condition } = await rebuildAndReadSummary();

    expect(summary?.latestReport.observedAt).toBe(Date.parse('2027-01-07T10:00:00-05:00'));
    expect(condition).toBeUndefined();
  });

  it('keeps the newer report on the pin when an older one arrives later', async () => {
    await scenario.sendReport({ rating: 5 });
    await scenario.sendReport({ rating: 1, sentAt: 2 * HOUR_MS });

    expect((await rebuildAndReadSummary()).condition).toMatchObject({ rating: 5 });
  });

  it('averages ratings by rink-local day', async () => {
    await scenario.sendReport({ rating: 5 });
    await scenario.sendReport({ rating: 4, sentAt: 12 * HOUR_MS });
    await scenario.sendReport({ rating: 1, sentAt: 13 * HOUR_MS });

    expect((await rebuildAndReadSummary()).summary?.dailyRatings.slice(-3)).toEqual([
      { date: '2027-01-06', reportCount: 0, averageRating: null },
      { date: '2027-01-07', reportCount: 1, averageRating: 1 },
      { date: '2027-01-08', reportCount: 2, averageRating: 4.5 },
    ]);
  });

  it('keeps the three newest reviews', async () => {
    const rinkId = scenario.rink.id;
    const reviews = [1, 2, 3, 4].map((createdAt) => buildReview({ rinkId, createdAt }));
    await scenario.storeDocuments(COLLECTIONS.reviews, ...reviews);

    const { summary } = await rebuildAndReadSummary();

    expect(summary?.newestReviews.map((review: Review) => review.createdAt)).toEqual([4, 3, 2]);
  });
});

describe('pin conditions', () => {
  let rinkId: string;
  let reportId: string;

  function waitForRating(expected: number | undefined, cellId = TORONTO_CELL_ID) {
    return waitUntil(async () => {
      const cell = await readData(COLLECTIONS.conditionCells, cellId);
      expect(cell?.conditions?.[rinkId]?.rating).toBe(expected);
    });
  }

  beforeEach(async () => {
    rinkId = (await createTestRink()).id;
    reportId = (await createTestReport({ rinkId, rating: 2 })).id;
    await waitForRating(2);
  });

  it('fall back to the previous report when the latest is hidden', async () => {
    await createTestReport({ rinkId, rating: 5, observedAt: Date.now() - HOUR_MS });

    await db.collection(COLLECTIONS.reports).doc(reportId).update({ status: 'hidden' });

    await waitForRating(5);
  });

  it('disappear with a hidden rink', async () => {
    await db.collection(COLLECTIONS.rinks).doc(rinkId).update({ status: 'hidden' });

    await waitForRating(undefined);
  });

  it('follow a rink into another cell', async () => {
    await db.collection(COLLECTIONS.rinks).doc(rinkId).update({ lat: 44.97, lng: -93.26 });

    await waitForRating(2, MINNEAPOLIS_CELL_ID);
    await waitForRating(undefined);
  });
});

describe('star counts', () => {
  let review: Review;

  function waitForFiveStarCount(expected: number) {
    return waitUntil(async () => {
      const summary = await readData(COLLECTIONS.rinkSummaries, review.rinkId);
      expect(summary?.starCounts[5]).toBe(expected);
    });
  }

  beforeEach(async () => {
    review = await createTestReview({ rinkId: (await createTestRink()).id, stars: 5 });
    await waitForFiveStarCount(1);
  });

  it('leave out a hidden review', async () => {
    await db.collection(COLLECTIONS.reviews).doc(review.id).update({ status: 'hidden' });

    await waitForFiveStarCount(0);
  });

  it('leave out a review whose author becomes the manager', async () => {
    await createManagerRole(review.rinkId, review.userId);

    await waitForFiveStarCount(0);
  });
});
