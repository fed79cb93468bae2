import {
  buildDirectory,
  type Directory,
  decodeShard,
} from '@fresh-sheet/domain/directory/directory';
import type { DirectoryShard } from '@fresh-sheet/domain/directory/directoryShard';
import { fetchShard, fetchShardHashes } from '@/lib/api/directory';
import type { FirebaseClient } from '@/lib/api/firebaseClient';

interface DirectorySync {
  /** The cached directory itself when nothing changed, so that nothing derived from it reruns. */
  directory: Directory;
  changedShards: DirectoryShard[];
}

/** Reads the manifest, then only the shards that differ from those of `cachedDirectory`. */
export async function syncDirectory(
  firebase: FirebaseClient,
  cachedDirectory: Directory | undefined,
): Promise<DirectorySync> {
  const shardHashes = await fetchShardHashes(firebase);
  const cachedShards = cachedDirectory?.shards ?? [];
  const unchangedShards = cachedShards.filter(({ id, hash }) => shardHashes[id] === hash);
  const changedShardIds = Object.keys(shardHashes).filter(
    (shardId) => !unchangedShards.some(({ id }) => id === shardId),
  );
  if (cachedDirectory && changedShardIds.length === 0) {
    return { directory: cachedDirectory, changedShards: [] };
  }

  const changedShards = await Promise.all(changedShardIds.map((id) => fetchShard(firebase, id)));
  const directory = buildDirectory([...unchangedShards, ...changedShards.map(decodeShard)]);
  return { directory, changedShards };
}
