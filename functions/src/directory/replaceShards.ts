import { isDeepStrictEqual } from 'node:util';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  DIRECTORY_MANIFEST_ID,
  type DirectoryManifest,
  type DirectoryShard,
  directoryManifestSchema,
} from '@fresh-sheet/domain/directory/directoryShard';
import { type DocumentSnapshot, type Firestore, GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 20;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
];

export interface ShardReplacement {
  oldShards: DocumentSnapshot[];
  newShards: DirectoryShard[];
}

/** Receives the ids of the current shards. It runs again when another writer commits first. */
type ReplacementPlanner = (shardIds: string[]) => Promise<ShardReplacement>;

function isConflictError(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    CONFLICT_CODES.includes(error.code)
  );
}

async function attemptReplacement(
  db: Firestore,
  now: number,
  planReplacement: ReplacementPlanner,
): Promise<number> {
  const collection = db.collection(COLLECTIONS.directoryShards);
  const snapshot = await collection.doc(DIRECTORY_MANIFEST_ID).get();
  const shardHashes = directoryManifestSchema.safeParse(snapshot.data()).data?.shardHashes ?? {};

  const { oldShards, newShards } = await planReplacement(Object.keys(shardHashes));
  const changedShards = newShards.filter(
    (shard) =>
      shard.hash !== shardHashes[shard.id] ||
      !oldShards.some((oldShard) => isDeepStrictEqual(oldShard.data(), shard)),
  );
  if (changedShards.length === 0) return 0;

  const batch = db.batch();
  for (const { id, ref } of oldShards) {
    if (newShards.some((shard) => shard.id === id)) continue;
    batch.delete(ref);
    delete shardHashes[id];
  }
  for (const shard of changedShards) {
    batch.set(collection.doc(shard.id), shard);
    shardHashes[shard.id] = shard.hash;
  }
  const manifest: DirectoryManifest = { id: DIRECTORY_MANIFEST_ID, shardHashes, updatedAt: now };
  if (snapshot.exists)
    batch.update(snapshot.ref, manifest, { lastUpdateTime: snapshot.updateTime });
  else batch.create(snapshot.ref, manifest);
  await batch.commit();
  return changedShards.length;
}

/**
 * Writes the planned shards that differ from the stored ones, atomically with the manifest, and
 * returns their count. It uses a precondition on the manifest rather than a transaction, which
 * would lock every rink for as long as a rebuild takes.
 */
export async function replaceShards(
  db: Firestore,
  now: number,
  planReplacement: ReplacementPlanner,
): Promise<number> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptReplacement(db, now, planReplacement);
    } catch (error) {
      if (!isConflictError(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
