import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Condition } from '@fresh-sheet/domain/reports/condition';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

interface CellEntry {
  cellId: string;
  rinkId: string;
  /** Null removes the rink from the cell. */
  condition: Condition | null;
}

/** Writes one rink's entry without reading the cell, so that its rinks do not contend for it. */
export function writeCellEntry(
  db: Firestore,
  transaction: Transaction,
  { cellId, rinkId, condition }: CellEntry,
): void {
  transaction.set(
    db.collection(COLLECTIONS.conditionCells).doc(cellId),
    { id: cellId, conditions: { [rinkId]: condition ?? FieldValue.delete() } },
    { merge: true },
  );
}
