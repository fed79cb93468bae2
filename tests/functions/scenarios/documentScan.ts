import type { Firestore } from 'firebase-admin/firestore';

/** Returns the fields of every document in every collection, as JSON, by document path. */
export async function readAllDocuments(db: Firestore): Promise<Record<string, string>> {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  return Object.fromEntries(
    documents.map((document) => [document.ref.path, JSON.stringify(document.data())]),
  );
}

/** Returns the path of each document, in any collection, whose id or fields hold one of `texts`. */
export async function findDocumentsContaining(db: Firestore, texts: string[]): Promise<string[]> {
  return Object.entries(await readAllDocuments(db))
    .filter(([path, json]) => texts.some((text) => path.includes(text) || json.includes(text)))
    .map(([path]) => path);
}
