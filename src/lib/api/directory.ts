import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  DIRECTORY_MANIFEST_ID,
  type DirectoryManifest,
  type DirectoryShard,
  directoryManifestSchema,
  directoryShardSchema,
} from '@fresh-sheet/domain/directory/directoryShard';
import { type DocumentSnapshot, doc, getDocFromServer } from 'firebase/firestore';
import type { FirebaseClient } from './firebaseClient';

function fetchDirectoryDocument(firebase: FirebaseClient, id: string): Promise<DocumentSnapshot> {
  return getDocFromServer(doc(firebase.firestore, COLLECTIONS.directoryShards, id));
}

export async function fetchShardHashes(
  firebase: FirebaseClient,
): Promise<DirectoryManifest['shardHashes']> {
  const snapshot = await fetchDirectoryDocument(firebase, DIRECTORY_MANIFEST_ID);
  return snapshot.exists() ? directoryManifestSchema.parse(snapshot.data()).shardHashes : {};
}

/** Rejects when the shard has another format version, or has split since the manifest was read. */
export async function fetchShard(
  firebase: FirebaseClient,
  shardId: string,
): Promise<DirectoryShard> {
  const snapshot = await fetchDirectoryDocument(firebase, shardId);
  return directoryShardSchema.parse(snapshot.data());
}
