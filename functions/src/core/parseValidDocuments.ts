import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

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
