import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildDirectory, decodeShard } from '@fresh-sheet/domain/directory/directory';
import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { directoryShardSchema } from '@fresh-sheet/domain/directory/directoryShard';
import type { Firestore } from 'firebase-admin/firestore';

/** Returns the rinks as a phone would list them. */
export async function readListedRinks(db: Firestore): Promise<DirectoryRink[]> {
  // The manifest has no `hash`, so this order leaves it out.
  const { docs } = await db.collection(COLLECTIONS.directoryShards).orderBy('hash').get();
  const shards = docs.map((document) => decodeShard(directoryShardSchema.parse(document.data())));
  return buildDirectory(shards).rinks;
}
