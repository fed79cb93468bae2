import type { DirectoryRink } from './directoryRink';
import { type DirectoryShard, RATINGS_SHARD_ID } from './directoryShard';
import { type AverageRatings, decodeRatingsPayload, decodeShardPayload } from './shardPayload';

export interface DecodedShard extends Pick<DirectoryShard, 'id' | 'hash'> {
  rinks: DirectoryRink[];
  /** Only in the ratings shard. */
  averageRatings?: AverageRatings;
}

/** Every active rink. */
export interface Directory {
  shards: DecodedShard[];
  rinks: DirectoryRink[];
  rinksById: Map<string, DirectoryRink>;
}

export function decodeShard({ id, hash, payload }: DirectoryShard): DecodedShard {
  if (id === RATINGS_SHARD_ID) {
    return { id, hash, rinks: [], averageRatings: decodeRatingsPayload(payload) };
  }
  return { id, hash, rinks: decodeShardPayload(payload) };
}

export function buildDirectory(shards: DecodedShard[]): Directory {
  const averageRatings = shards.find(({ id }) => id === RATINGS_SHARD_ID)?.averageRatings ?? {};
  const rinksById = new Map<string, DirectoryRink>();
  for (const shard of shards) {
    for (const rink of shard.rinks) {
      const averageRating = averageRatings[rink.id];
      rinksById.set(rink.id, averageRating ? { ...rink, averageRating } : rink);
    }
  }
  return { shards, rinks: [...rinksById.values()], rinksById };
}
