import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  buildDirectoryRink,
  type DirectoryRink,
} from '@fresh-sheet/domain/directory/directoryRink';
import type { Firestore } from 'firebase-admin/firestore';
import { readActiveRinks } from '../rinks/activeRinks';
import { buildShards } from './buildShards';
import { parseAverageRating } from './parseAverageRating';
import { replaceShards } from './replaceShards';

interface RebuildResult {
  rinkCount: number;
  shardCount: number;
  writtenShardCount: number;
}

async function readAverageRatings(db: Firestore): Promise<Map<string, number | null>> {
  const summaries = await db.collection(COLLECTIONS.rinkSummaries).select('starCounts').get();
  return new Map(summaries.docs.map((summary) => [summary.id, parseAverageRating(summary)]));
}

async function readDirectoryRinks(db: Firestore): Promise<DirectoryRink[]> {
  const [rinks, averageRatings] = await Promise.all([readActiveRinks(db), readAverageRatings(db)]);
  return rinks.map((rink) => buildDirectoryRink(rink, averageRatings.get(rink.id) ?? null));
}

/** Derives every shard from the rinks and their summaries. Unchanged shards are not written. */
export async function rebuildDirectoryShards(db: Firestore, now: number): Promise<RebuildResult> {
  const shards = db.collection(COLLECTIONS.directoryShards);
  let totals = { rinkCount: 0, shardCount: 0 };
  const writtenShardCount = await replaceShards(db, now, async (shardIds) => {
    const oldShards = await Promise.all(shardIds.map((shardId) => shards.doc(shardId).get()));
    const rinks = await readDirectoryRinks(db);
    const newShards = buildShards(rinks);
    totals = { rinkCount: rinks.length, shardCount: newShards.length };
    return { oldShards, newShards };
  });
  return { ...totals, writtenShardCount };
}
