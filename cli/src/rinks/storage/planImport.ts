import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { findSimilarRinks, SIMILAR_RINK_RADIUS_KM } from '@fresh-sheet/domain/rinks/similarRinks';
import { readDocuments } from '@fresh-sheet/functions/core/documents';
import { createSpatialIndex, type SpatialIndex } from '@fresh-sheet/functions/places/spatialIndex';
import type { Firestore } from 'firebase-admin/firestore';
import { buildImportedRink, type ImportedRink } from '../merging/buildImportedRink';
import { groupRecords, listDuplicateSites } from '../merging/groupRecords';
import { haveSameType, SAME_POSITION_RADIUS_KM } from '../merging/matches';
import type { Site } from '../merging/mergeSites';
import { listSameNameSites } from '../merging/sameNameSites';
import type { SourceRecord } from '../sourceRecord';
import { readStoredRecords, serializeRecords } from './storedRecords';
import type { RinkUpsert } from './upsertRinks';

export interface ImportPlan {
  upserts: RinkUpsert[];
  /** Rinks that are left out because a user has already added them. */
  omittedRinks: ImportedRink[];
  /** Groups of stored rinks that are likely one site. A moderator decides which one to hide. */
  duplicateGroups: ImportedRink[][];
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

function listDuplicateGroups(sites: Site[]): ImportedRink[][] {
  return [...listDuplicateSites(sites), ...listSameNameSites(sites)].map((group) =>
    group.map((site) => buildImportedRink(site.records)),
  );
}

export async function planImport(db: Firestore, records: SourceRecord[]): Promise<ImportPlan> {
  const storedRecords = await readStoredRecords(db);
  const storedSites = [...storedRecords].map(([rinkId, records]) => ({ rinkId, records }));
  const sites = groupRecords(records, storedSites);

  const userRinkQuery = db.collection(COLLECTIONS.rinks).where('source', '==', null);
  const userRinkIndex = createSpatialIndex(await readDocuments(userRinkQuery, rinkSchema));

  const upserts: RinkUpsert[] = [];
  const omittedRinks: ImportedRink[] = [];
  for (const site of sites) {
    const rink = buildImportedRink(site.records);
    if (!site.rinkId && isAlreadyListed(rink, userRinkIndex)) {
      omittedRinks.push(rink);
      continue;
    }
    const rinkId = site.rinkId ?? randomUUID();
    const recordsJson = serializeRecords(site.records);
    const isUpToDate = recordsJson === serializeRecords(storedRecords.get(rinkId) ?? []);
    upserts.push({
      rinkId,
      isNew: !site.rinkId,
      rink,
      recordsJson: isUpToDate ? null : recordsJson,
    });
  }

  const importedRinkIds = new Set(sites.map((site) => site.rinkId));
  const otherSites = storedSites.filter((site) => !importedRinkIds.has(site.rinkId));
  return { upserts, omittedRinks, duplicateGroups: listDuplicateGroups([...sites, ...otherSites]) };
}
