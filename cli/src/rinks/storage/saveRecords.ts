import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import type { Firestore } from 'firebase-admin/firestore';
import type { SourceRecord } from '../sourceRecord';
import { type ImportPlan, planImport } from './planImport';
import { type UpsertOutcome, upsertRinks } from './upsertRinks';

const RINKS_PER_TRANSACTION = 200;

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
  for (let offset = 0; offset < upserts.length; offset += RINKS_PER_TRANSACTION) {
    const chunk = upserts.slice(offset, offset + RINKS_PER_TRANSACTION);
    for (const outcome of await upsertRinks(db, chunk, now)) counts[outcome] += 1;
    onProgress?.(offset + chunk.length, upserts.length);
  }

  // Also when nothing changed: an earlier run may have stopped before this step.
  await rebuildDirectoryShards(db, now);
  return { counts, omittedRinks, duplicateGroups };
}
