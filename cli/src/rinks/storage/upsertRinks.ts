import { isDeepStrictEqual } from 'node:util';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildNewRink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { markBulkWrite } from '@fresh-sheet/functions/directory/bulkWrite';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import type { ImportedRink } from '../merging/buildImportedRink';

export interface RinkUpsert {
  rinkId: string;
  /** True when `rinkId` was just generated, so that there is no document to read. */
  isNew: boolean;
  rink: ImportedRink;
  /** Null when the stored source records are up to date. */
  recordsJson: string | null;
}

export type UpsertOutcome = 'created' | 'updated' | 'unchanged';

function createRink(
  transaction: Transaction,
  reference: DocumentReference,
  rink: ImportedRink,
  now: number,
): UpsertOutcome {
  const newRink = buildNewRink(
    { ...rink, id: reference.id, status: 'active', createdBy: null },
    now,
  );
  transaction.create(reference, markBulkWrite(newRink, now));
  return 'created';
}

function updateRink(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  rink: ImportedRink,
  now: number,
): UpsertOutcome {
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
  const rinks = db.collection(COLLECTIONS.rinks);
  const references = upserts.filter(({ isNew }) => !isNew).map(({ rinkId }) => rinks.doc(rinkId));

  return db.runTransaction(async (transaction) => {
    const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
    const snapshotsById = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot]));

    return upserts.map(({ rinkId, rink, recordsJson }) => {
      if (recordsJson) {
        const importReference = db.collection(COLLECTIONS.rinkImports).doc(rinkId);
        transaction.set(importReference, { id: rinkId, recordsJson });
      }
      const snapshot = snapshotsById.get(rinkId);
      return snapshot?.exists
        ? updateRink(transaction, snapshot, rink, now)
        : createRink(transaction, rinks.doc(rinkId), rink, now);
    });
  });
}
