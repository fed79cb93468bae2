import { isDeepStrictEqual } from 'node:util';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildNewRink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { markBulkWrite } from '@fresh-sheet/functions/directory/bulkWrite';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import type { ImportedRink } from '../merging/buildImportedRink';

export interface RinkUpsert {
  rinkId: string;
  rink: ImportedRink;
  /** Null when the stored source records are up to date. */
  recordsJson: string | null;
}

export type UpsertOutcome = 'created' | 'updated' | 'unchanged';

function writeRink(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  rink: ImportedRink,
  now: number,
): UpsertOutcome {
  if (!snapshot.exists) {
    const newRink = buildNewRink(
      { ...rink, id: snapshot.id, status: 'active', createdBy: null },
      now,
    );
    transaction.create(snapshot.ref, markBulkWrite(newRink, now));
    return 'created';
  }

  const editedFields = rinkSchema.shape.editedFields.parse(snapshot.get('editedFields'));
  const changes = Object.entries(rink).filter(
    ([field, value]) =>
      !editedFields.includes(field) && !isDeepStrictEqual(snapshot.get(field), value),
  );
  if (changes.length === 0) return 'unchanged';

  const fields = { ...Object.fromEntries(changes), updatedAt: now };
  transaction.update(snapshot.ref, markBulkWrite(fields, now));
  return 'updated';
}

/** Uses one transaction, so that a manager's edit during the import is not overwritten. */
export function upsertRinks(
  db: Firestore,
  upserts: RinkUpsert[],
  now: number,
): Promise<UpsertOutcome[]> {
  return db.runTransaction(async (transaction) => {
    const references = upserts.map(({ rinkId }) => db.collection(COLLECTIONS.rinks).doc(rinkId));
    const snapshots = await transaction.getAll(...references);

    return upserts.map(({ rinkId, rink, recordsJson }, index) => {
      const snapshot = snapshots[index];
      if (!snapshot) throw new Error(`getAll returned no snapshot for rinkId "${rinkId}"`);
      if (recordsJson) {
        const importReference = db.collection(COLLECTIONS.rinkImports).doc(rinkId);
        transaction.set(importReference, { id: rinkId, recordsJson });
      }
      return writeRink(transaction, snapshot, rink, now);
    });
  });
}
