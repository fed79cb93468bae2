import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { splitIntoChunks } from '@fresh-sheet/domain/lists/splitIntoChunks';
import type { Firestore } from 'firebase-admin/firestore';
import { deleteDocuments, readDistinctValues } from '../core/documents';
import { refreshReportSummary } from './reportSummary';
import { refreshReviewSummary } from './reviewSummary';

const CONCURRENT_RINK_COUNT = 10;

/** Returns the ids of the rinks that have a summary or need one. */
async function listSummarizedRinkIds(db: Firestore): Promise<string[]> {
  const rinkIds = new Set([
    ...(await readDistinctValues(db.collection(COLLECTIONS.rinkSummaries), 'id')),
    ...(await readDistinctValues(db.collection(COLLECTIONS.reports), 'rinkId')),
    ...(await readDistinctValues(db.collection(COLLECTIONS.reviews), 'rinkId')),
  ]);
  return [...rinkIds];
}

/** Rebuilds `rinkSummaries` and `conditionCells`. Returns the number of rinks summarized. */
export async function rebuildSummaries(db: Firestore, now: number): Promise<number> {
  const rinkIds = await listSummarizedRinkIds(db);
  await deleteDocuments(db.collection(COLLECTIONS.conditionCells));

  for (const chunk of splitIntoChunks(rinkIds, CONCURRENT_RINK_COUNT)) {
    await Promise.all(
      chunk.map(async (rinkId) => {
        await refreshReportSummary(db, rinkId, now);
        await refreshReviewSummary(db, rinkId);
      }),
    );
  }
  return rinkIds.length;
}
