import type { DirectoryRink } from './directoryRink';
import type { DirectoryShard } from './directoryShard';
import { decodeShardPayload } from './shardPayload';

export interface DecodedShard extends Pick<DirectoryShard, 'id' | 'hash'> {
  rinks: DirectoryRink[];
}

/** Every active rink. */
export interface Directory {
  shards: DecodedShard[];
  rinks: DirectoryRink[];
  rinksById: Map<string, DirectoryRink>;
}

export function decodeShard({ id, hash, payload }: DirectoryShard): DecodedShard {
  return { id, hash, rinks: decodeShardPayload(payload) };
}

export function buildDirectory(shards: DecodedShard[]): Directory {
  const rinksById = new Map<string, DirectoryRink>();
  for (const shard of shards) {
    for (const rink of shard.rinks) rinksById.set(rink.id, rink);
  }
  return { shards, rinks: [...rinksById.values()], rinksById };
}
