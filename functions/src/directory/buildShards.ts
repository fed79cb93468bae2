// Shards form a binary trie over the hash of the rink id: shard "s01" holds the rinks whose hash
// starts with the bits 01. A shard that outgrows its limit splits in two, and no other one changes.
import { hash } from 'node:crypto';
import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import {
  DIRECTORY_FORMAT_VERSION,
  type DirectoryShard,
  RATINGS_SHARD_ID,
} from '@fresh-sheet/domain/directory/directoryShard';
import {
  type AverageRatings,
  encodeRatingsPayload,
  encodeShardPayload,
} from '@fresh-sheet/domain/directory/shardPayload';

export const ROOT_SHARD_ID = 's';
const MAX_PAYLOAD_BYTES = 250_000;
const PATH_BIT_COUNT = 32;

/** Returns the path of `rinkId` through the trie. The id of its shard is a prefix of that path. */
export function getShardPath(rinkId: string): string {
  const bits = hash('sha256', rinkId, 'buffer').readUInt32BE().toString(2);
  return ROOT_SHARD_ID + bits.padStart(PATH_BIT_COUNT, '0');
}

function buildShard(id: string, payload: string): DirectoryShard {
  const formatVersion = DIRECTORY_FORMAT_VERSION;
  return { id, formatVersion, hash: hash('sha256', payload, 'base64url'), payload };
}

export function buildRatingsShard(averageRatings: AverageRatings): DirectoryShard {
  return buildShard(RATINGS_SHARD_ID, encodeRatingsPayload(averageRatings));
}

/** Packs `rinks` into the shard `shardId` or, when they do not fit, into its descendants. */
export function buildShards(
  rinks: DirectoryRink[],
  shardId: string = ROOT_SHARD_ID,
): DirectoryShard[] {
  const payload = encodeShardPayload(rinks);
  if (Buffer.byteLength(payload) <= MAX_PAYLOAD_BYTES || rinks.length === 1) {
    return [buildShard(shardId, payload)];
  }
  return [`${shardId}0`, `${shardId}1`].flatMap((childId) => {
    const childRinks = rinks.filter((rink) => getShardPath(rink.id).startsWith(childId));
    return buildShards(childRinks, childId);
  });
}
