import type { Firestore } from 'firebase-admin/firestore';

/** Returns the path of each document, in any collection, whose id or fields hold one of `texts`. */
export async function findDocumentsContaining(db: Firestore, texts: string[]): Promise<string[]> {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => {
      const json = JSON.stringify([document.id, document.data()]);
      return texts.some((text) => json.includes(text));
    })
    .map((document) => document.ref.path);
}
