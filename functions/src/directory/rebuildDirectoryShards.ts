import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildDirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import type { AverageRatings } from '@fresh-sheet/domain/directory/shardPayload';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { Firestore, QuerySnapshot } from 'firebase-admin/firestore';
import { readActiveRinks } from '../rinks/activeRinks';
import { buildRatingsShard, buildShards } from './buildShards';
import { parseAverageRating } from './parseAverageRating';
import { replaceShards } from './replaceShards';

interface RebuildResult {
  rinkCount: number;
  shardCount: number;
  writtenShardCount: number;
}

function listAverageRatings(rinks: Rink[], summaries: QuerySnapshot): AverageRatings {
  const rinkIds = new Set(rinks.map(({ id }) => id));
  const averageRatings: AverageRatings = {};
  for (const summary of summaries.docs.filter(({ id }) => rinkIds.has(id))) {
    const averageRating = parseAverageRating(summary);
    if (averageRating !== null) averageRatings[summary.id] = averageRating;
  }
  return averageRatings;
}

/** Derives every shard from the rinks and their summaries. Unchanged shards are not written. */
export async function rebuildDirectoryShards(db: Firestore, now: number): Promise<RebuildResult> {
  const shards = db.collection(COLLECTIONS.directoryShards);
  let totals = { rinkCount: 0, shardCount: 0 };
  const writtenShardCount = await replaceShards(db, now, async (shardIds) => {
    const oldShards = await Promise.all(shardIds.map((shardId) => shards.doc(shardId).get()));
    const [rinks, summaries] = await Promise.all([
      readActiveRinks(db),
      db.collection(COLLECTIONS.rinkSummaries).select('starCounts').get(),
    ]);
    const newShards = [
      ...buildShards(rinks.map(buildDirectoryRink)),
      buildRatingsShard(listAverageRatings(rinks, summaries)),
    ];
    totals = { rinkCount: rinks.length, shardCount: newShards.length };
    return { oldShards, newShards };
  });
  return { ...totals, writtenShardCount };
}
