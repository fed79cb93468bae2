import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Firestore } from 'firebase-admin/firestore';
import { deleteDocuments, iteratePages } from '../core/documents';
import { refreshReportSummary } from './reportSummary';
import { refreshReviewSummary } from './reviewSummary';

const CONCURRENT_RINK_COUNT = 10;

/** Returns the ids of the rinks that have a summary or need one. */
async function listSummarizedRinkIds(db: Firestore): Promise<string[]> {
  const rinkIds = new Set<string>();
  for await (const page of iteratePages(db.collection(COLLECTIONS.rinkSummaries).select())) {
    for (const summary of page) rinkIds.add(summary.id);
  }
  for (const collectionId of [COLLECTIONS.reports, COLLECTIONS.reviews]) {
    const contributions = db.collection(collectionId).where('rinkId', '>', '').select('rinkId');
    for await (const page of iteratePages(contributions)) {
      for (const contribution of page) rinkIds.add(contribution.get('rinkId'));
    }
  }
  return [...rinkIds];
}

/** Rebuilds `rinkSummaries` and `conditionCells`. Returns the number of rinks summarized. */
export async function rebuildSummaries(db: Firestore, now: number): Promise<number> {
  const rinkIds = await listSummarizedRinkIds(db);
  await deleteDocuments(db.collection(COLLECTIONS.conditionCells));

  for (let startIndex = 0; startIndex < rinkIds.length; startIndex += CONCURRENT_RINK_COUNT) {
    await Promise.all(
      rinkIds.slice(startIndex, startIndex + CONCURRENT_RINK_COUNT).map(async (rinkId) => {
        await refreshReportSummary(db, rinkId, now);
        await refreshReviewSummary(db, rinkId);
      }),
    );
  }
  return rinkIds.length;
}
