import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type ConditionCell, conditionCellSchema } from '@fresh-sheet/domain/reports/conditionCell';
import type { QueryKey } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { buildPublicKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createDocumentSource, type LiveSource } from './liveSource';

export function buildConditionCellKey(cellId: string): QueryKey {
  return buildPublicKey('conditionCell', cellId);
}

/** Each cell has its own listener, so that a pan or another screen pays only for new cells. */
export function createConditionCellSource(
  firebase: FirebaseClient,
  cellId: string,
): LiveSource<ConditionCell | null> {
  const reference = doc(firebase.firestore, COLLECTIONS.conditionCells, cellId);
  return createDocumentSource(buildConditionCellKey(cellId), reference, conditionCellSchema);
}
