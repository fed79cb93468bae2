import { splitIntoChunks } from '@fresh-sheet/domain/lists/splitIntoChunks';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import type { Firestore } from 'firebase-admin/firestore';
import { mapConcurrently } from '../../core/mapConcurrently';
import type { SourceRecord } from '../sourceRecord';
import { type ImportPlan, planImport } from './planImport';
import { type UpsertOutcome, upsertRinks } from './upsertRinks';

const RINKS_PER_TRANSACTION = 200;
const CONCURRENT_TRANSACTION_COUNT = 5;

export interface SaveResult extends Omit<ImportPlan, 'upserts'> {
  counts: Record<UpsertOutcome, number>;
}

interface SaveOptions {
  now: number;
  onProgress?(savedCount: number, totalCount: number): void;
}

/** Creates or updates the rinks of `records`. Safe to run again after an interruption. */
export async function saveRecords(
  db: Firestore,
  records: SourceRecord[],
  { now, onProgress }: SaveOptions,
): Promise<SaveResult> {
  const { upserts, omittedRinks, duplicateGroups } = await planImport(db, records);

  const counts = { created: 0, updated: 0, unchanged: 0 };
  let savedCount = 0;
  const batches = splitIntoChunks(upserts, RINKS_PER_TRANSACTION);
  await mapConcurrently(batches, CONCURRENT_TRANSACTION_COUNT, async (batch) => {
    for (const outcome of await upsertRinks(db, batch, now)) counts[outcome] += 1;
    savedCount += batch.length;
    onProgress?.(savedCount, upserts.length);
  });

  // Also when nothing changed: an earlier run may have stopped before this step.
  await rebuildDirectoryShards(db, now);
  return { counts, omittedRinks, duplicateGroups };
}
