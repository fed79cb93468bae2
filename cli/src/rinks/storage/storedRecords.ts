import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { iteratePages } from '@fresh-sheet/functions/core/documents';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { type SourceRecord, sourceRecordSchema } from '../sourceRecord';

const recordsSchema = z.array(sourceRecordSchema);

/**
 * Returns the `recordsJson` of `rinkImports/{rinkId}`: equal text for equal `records` in any order.
 * It is text because Firestore cannot store an outline's nested arrays.
 */
export function serializeRecords(records: SourceRecord[]): string {
  const sortedRecords = records.toSorted((first, second) => first.key.localeCompare(second.key));
  // Parsing puts the properties in the schema's order.
  return JSON.stringify(recordsSchema.parse(sortedRecords));
}

/** Returns the source records of every imported rink, by rink id. */
export async function readStoredRecords(db: Firestore): Promise<Map<string, SourceRecord[]>> {
  const recordsByRinkId = new Map<string, SourceRecord[]>();
  for await (const page of iteratePages(db.collection(COLLECTIONS.rinkImports))) {
    for (const document of page) {
      recordsByRinkId.set(
        document.id,
        recordsSchema.parse(JSON.parse(document.get('recordsJson'))),
      );
    }
  }
  return recordsByRinkId;
}
