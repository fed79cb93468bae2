import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

const PAGE_SIZE = 250;

/** Reads and validates one document, inside `transaction` if given. Returns null if missing. */
export async function readDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema> | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

/** Reads and validates every match of `query`, inside `transaction` if given. */
export async function readDocuments<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema>[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => schema.parse(document.data()));
}

/** Leaves out missing and malformed documents, so that one of them cannot fail a whole page. */
export function parseValidDocuments<Schema extends z.ZodType>(
  snapshots: DocumentSnapshot[],
  schema: Schema,
): z.output<Schema>[] {
  return snapshots.flatMap((snapshot) => {
    const result = schema.safeParse(snapshot.data());
    return result.success ? [result.data] : [];
  });
}

/** Yields the matches of `query` a page at a time, so that memory use is bounded. */
export async function* iteratePages(
  query: Query,
  pageSize: number = PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query.limit(pageSize);
  while (true) {
    const { docs: page } = await pageQuery.get();
    if (page.length > 0) yield page;
    if (page.length < pageSize) return;
    pageQuery = pageQuery.startAfter(page.at(-1));
  }
}

/** Returns the distinct values that the matches of `query` hold in the string field `field`. */
export async function readDistinctValues(query: Query, field: string): Promise<Set<string>> {
  const values = new Set<string>();
  for await (const page of iteratePages(query.select(field))) {
    for (const document of page) {
      const value = document.get(field);
      if (typeof value === 'string') values.add(value);
    }
  }
  return values;
}

/** Deletes every match of `query`. Safe to run again after an interruption. */
export async function deleteDocuments(query: Query): Promise<void> {
  for await (const page of iteratePages(query)) {
    const batch = query.firestore.batch();
    for (const document of page) batch.delete(document.ref);
    await batch.commit();
  }
}

/**
 * Sets `fields` on every match of `query`. Safe to run again after an interruption. Each page is a
 * transaction, so a document that is deleted or stops matching meanwhile is not written.
 */
export async function updateDocuments(
  query: Query,
  fields: Record<string, unknown>,
): Promise<void> {
  let pageQuery = query.limit(PAGE_SIZE);

  while (true) {
    const page = await query.firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(pageQuery);
      for (const document of docs) transaction.update(document.ref, fields);
      return docs;
    });
    if (page.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(page.at(-1));
  }
}
