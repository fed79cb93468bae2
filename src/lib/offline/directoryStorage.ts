import {
  buildDirectory,
  type DecodedShard,
  type Directory,
  decodeShard,
} from '@fresh-sheet/domain/directory/directory';
import {
  type DirectoryShard,
  directoryShardSchema,
} from '@fresh-sheet/domain/directory/directoryShard';
import { countBytes, DIRECTORY_BUDGET_BYTES } from './storageBudget';
import {
  readStoredEntries,
  removeStoredValues,
  type StoredEntry,
  serializeStoredValue,
  writeStoredValue,
} from './versionedStorage';

const SHARD_KEY_PREFIX = 'directory:shard:';
const SYNCED_AT_KEY = 'directory:syncedAt';

interface StoredDirectory {
  directory: Directory;
  syncedAt: number;
}

function decodeStoredShard({ value }: StoredEntry): DecodedShard | null {
  try {
    return decodeShard(directoryShardSchema.parse(value));
  } catch {
    return null;
  }
}

/** Leaves out corrupt shards, which the next sync then fetches. Null when none is readable. */
export async function readStoredDirectory(): Promise<StoredDirectory | null> {
  const [shardEntries, [syncedAtEntry]] = await Promise.all([
    readStoredEntries(SHARD_KEY_PREFIX),
    readStoredEntries(SYNCED_AT_KEY),
  ]);
  const shards = shardEntries.flatMap((entry) => decodeStoredShard(entry) ?? []);
  if (shards.length === 0) return null;
  return { directory: buildDirectory(shards), syncedAt: Number(syncedAtEntry?.value) || 0 };
}

async function replaceStoredShards(
  directory: Directory,
  changedShards: DirectoryShard[],
): Promise<void> {
  const entries = await readStoredEntries(SHARD_KEY_PREFIX);
  const sizesByKey = new Map(entries.map(({ key, text }) => [key, countBytes(text)]));
  const currentKeys = directory.shards.map(({ id }) => SHARD_KEY_PREFIX + id);
  await removeStoredValues([...sizesByKey.keys()].filter((key) => !currentKeys.includes(key)));

  let totalBytes = currentKeys.reduce((sum, key) => sum + (sizesByKey.get(key) ?? 0), 0);
  for (const shard of changedShards) {
    const key = SHARD_KEY_PREFIX + shard.id;
    const addedBytes = countBytes(serializeStoredValue(shard)) - (sizesByKey.get(key) ?? 0);
    if (totalBytes + addedBytes > DIRECTORY_BUDGET_BYTES) continue;
    totalBytes += addedBytes;
    await writeStoredValue(key, shard);
  }
}

/** Stores one key per shard. A shard beyond the byte budget stays in memory only. */
export async function storeDirectory(
  { directory, syncedAt }: StoredDirectory,
  changedShards: DirectoryShard[],
): Promise<void> {
  await writeStoredValue(SYNCED_AT_KEY, syncedAt);
  if (changedShards.length > 0) await replaceStoredShards(directory, changedShards);
}
