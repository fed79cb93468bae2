import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type ConditionCell, conditionCellSchema } from '@fresh-sheet/domain/reports/conditionCell';
import { collection, documentId, limit, query, type Unsubscribe, where } from 'firebase/firestore';
import { buildPublicKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createListSource } from './liveSource';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_CONDITION_CELL_COUNT = 30;

/** Follows `cellIds` with one listener. A cell that has no document is reported as empty. */
export function subscribeToConditionCells(
  firebase: FirebaseClient,
  cellIds: string[],
  onCells: (cells: ConditionCell[]) => void,
): Unsubscribe {
  const cellsQuery = query(
    collection(firebase.firestore, COLLECTIONS.conditionCells),
    where(documentId(), 'in', cellIds),
    limit(cellIds.length),
  );
  const source = createListSource(
    buildPublicKey('conditionCells'),
    cellsQuery,
    conditionCellSchema,
  );

  return source.subscribe({
    onData: (cells) =>
      onCells(cellIds.map((id) => cells.find((cell) => cell.id === id) ?? { id, conditions: {} })),
    // The cached cells stay and age, and the listener reconnects by itself.
    onInterruption: () => {},
  });
}
