import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { findSimilarRinks, SIMILAR_RINK_RADIUS_KM } from '@fresh-sheet/domain/rinks/similarRinks';
import { readDocuments } from '@fresh-sheet/functions/core/documents';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import { createSpatialIndex, type SpatialIndex } from '@fresh-sheet/functions/places/spatialIndex';
import type { Firestore } from 'firebase-admin/firestore';
import { buildImportedRink, type ImportedRink } from '../merging/buildImportedRink';
import { groupRecords } from '../merging/groupRecords';
import { haveSameType, SAME_POSITION_RADIUS_KM } from '../merging/matches';
import type { SourceRecord } from '../sourceRecord';
import { readStoredRecords, serializeRecords } from './storedRecords';
import { type RinkUpsert, type UpsertOutcome, upsertRinks } from './upsertRinks';

const RINKS_PER_TRANSACTION = 200;

export interface SaveResult {
  counts: Record<UpsertOutcome, number>;
  /** Rinks that were left out because a user had already added them. */
  duplicateRinks: ImportedRink[];
}

interface SaveOptions {
  now: number;
  onProgress?(savedCount: number, totalCount: number): void;
}

function isAlreadyListed(rink: ImportedRink, userRinkIndex: SpatialIndex<Rink>): boolean {
  const neighbors = userRinkIndex
    .findWithin(rink, SIMILAR_RINK_RADIUS_KM)
    .filter((neighbor) => haveSameType(rink, neighbor));
  return (
    neighbors.some((neighbor) => getDistanceKm(rink, neighbor) <= SAME_POSITION_RADIUS_KM) ||
    findSimilarRinks(rink, neighbors).length > 0
  );
}

async function planUpserts(
  db: Firestore,
  records: SourceRecord[],
): Promise<{ upserts: RinkUpsert[]; duplicateRinks: ImportedRink[] }> {
  const storedRecords = await readStoredRecords(db);
  const storedSites = [...storedRecords].map(([rinkId, records]) => ({ rinkId, records }));
  const userRinkQuery = db.collection(COLLECTIONS.rinks).where('source', '==', null);
  const userRinkIndex = createSpatialIndex(await readDocuments(userRinkQuery, rinkSchema));

  const upserts: RinkUpsert[] = [];
  const duplicateRinks: ImportedRink[] = [];
  for (const site of groupRecords(records, storedSites)) {
    const rink = buildImportedRink(site.records);
    if (!site.rinkId && isAlreadyListed(rink, userRinkIndex)) {
      duplicateRinks.push(rink);
      continue;
    }
    const rinkId = site.rinkId ?? randomUUID();
    const recordsJson = serializeRecords(site.records);
    const isUpToDate = recordsJson === serializeRecords(storedRecords.get(rinkId) ?? []);
    upserts.push({ rinkId, rink, recordsJson: isUpToDate ? null : recordsJson });
  }
  return { upserts, duplicateRinks };
}

/** Creates or updates the rinks of `records`. Safe to run again after an interruption. */
export async function saveRecords(
  db: Firestore,
  records: SourceRecord[],
  { now, onProgress }: SaveOptions,
): Promise<SaveResult> {
  const { upserts, duplicateRinks } = await planUpserts(db, records);

  const counts = { created: 0, updated: 0, unchanged: 0 };
  for (let offset = 0; offset < upserts.length; offset += RINKS_PER_TRANSACTION) {
    const chunk = upserts.slice(offset, offset + RINKS_PER_TRANSACTION);
    for (const outcome of await upsertRinks(db, chunk, now)) counts[outcome] += 1;
    onProgress?.(offset + chunk.length, upserts.length);
  }

  // Also when nothing changed: an earlier run may have stopped before this step.
  await rebuildDirectoryShards(db, now);
  return { counts, duplicateRinks };
}
