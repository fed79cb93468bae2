import { isDeepStrictEqual } from 'node:util';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildDirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import {
  type DirectoryShard,
  directoryShardSchema,
  RATINGS_SHARD_ID,
} from '@fresh-sheet/domain/directory/directoryShard';
import {
  decodeRatingsPayload,
  decodeShardPayload,
} from '@fresh-sheet/domain/directory/shardPayload';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { parseActiveRink } from '../rinks/activeRinks';
import { buildRatingsShard, buildShards, getShardPath, ROOT_SHARD_ID } from './buildShards';
import { isBulkWrite } from './bulkWrite';
import { parseAverageRating } from './parseAverageRating';
import { replaceShards, type ShardReplacement } from './replaceShards';

/** Returns true when a write to a rink changed its directory row. It reads no document. */
export function isDirectoryChange(before: DocumentSnapshot, after: DocumentSnapshot): boolean {
  if (isBulkWrite(before.data(), after.data())) return false;
  const [rowBefore, rowAfter] = [before, after]
    .map(parseActiveRink)
    .map((rink) => rink && buildDirectoryRink(rink));
  return !isDeepStrictEqual(rowBefore, rowAfter);
}

function replaceAverageRating(
  ratingsSnapshot: DocumentSnapshot,
  rinkId: string,
  averageRating: number | null,
): DirectoryShard {
  const payload = directoryShardSchema.safeParse(ratingsSnapshot.data()).data?.payload;
  const averageRatings = payload ? decodeRatingsPayload(payload) : {};
  if (averageRating === null) delete averageRatings[rinkId];
  else averageRatings[rinkId] = averageRating;
  return buildRatingsShard(averageRatings);
}

async function planRinkUpdate(
  db: Firestore,
  rinkId: string,
  shardIds: string[],
): Promise<ShardReplacement> {
  const shardId = shardIds.find((id) => getShardPath(rinkId).startsWith(id)) ?? ROOT_SHARD_ID;
  const [shardSnapshot, ratingsSnapshot, rinkSnapshot, summarySnapshot] = await Promise.all([
    db.collection(COLLECTIONS.directoryShards).doc(shardId).get(),
    db.collection(COLLECTIONS.directoryShards).doc(RATINGS_SHARD_ID).get(),
    db.collection(COLLECTIONS.rinks).doc(rinkId).get(),
    db.collection(COLLECTIONS.rinkSummaries).doc(rinkId).get(),
  ]);
  const shard = directoryShardSchema.safeParse(shardSnapshot.data()).data;
  // Overwriting an unreadable shard would drop its other rinks. The next rebuild replaces it.
  if (shardSnapshot.exists && !shard) return { oldShards: [], newShards: [] };

  const listedRinks = shard ? decodeShardPayload(shard.payload) : [];
  const updatedRinks = listedRinks.filter(({ id }) => id !== rinkId);
  const rink = parseActiveRink(rinkSnapshot);
  if (rink) updatedRinks.push(buildDirectoryRink(rink));
  return {
    oldShards: [shardSnapshot, ratingsSnapshot],
    newShards: [
      ...buildShards(updatedRinks, shardId),
      replaceAverageRating(ratingsSnapshot, rinkId, rink && parseAverageRating(summarySnapshot)),
    ],
  };
}

/** Brings the row and the star average of `rinkId` up to date with the rink's current state. */
export async function syncDirectoryRink(db: Firestore, rinkId: string, now: number): Promise<void> {
  const writtenShardCount = await replaceShards(db, now, (shardIds) =>
    planRinkUpdate(db, rinkId, shardIds),
  );
  // If the rink changed back before that commit, its other trigger saw nothing to write.
  if (writtenShardCount > 0) await syncDirectoryRink(db, rinkId, now);
}
