import { describeSkippedRow } from '@fresh-sheet/functions/tables/rowPosition';
import { CURLING_REASON, findOtherSportReason } from '../fields/classification';
import type { RowResult, Source, SourceRecord } from '../sourceRecord';
import { createPlaceIndex, findEnclosingPlace, type PlaceIndex } from './enclosingPlaces';
import type { MapFeature } from './mapFeature';

export interface SkippedRow {
  sourceFile: string;
  rowNumber: number;
  reason: string;
}

export interface CollectedRecords {
  records: SourceRecord[];
  skippedRows: SkippedRow[];
}

function resolveUnnamedRecord(record: SourceRecord, placeIndex: PlaceIndex): RowResult {
  if (record.access === 'private') return { skipReason: 'unnamed private rink' };
  const enclosingPlace = findEnclosingPlace(record, placeIndex);
  const isInCurlingClub = findOtherSportReason(enclosingPlace?.name) === CURLING_REASON;
  return isInCurlingClub
    ? { skipReason: CURLING_REASON }
    : { record: { ...record, enclosingPlace } };
}

/** Separates the records of `sources` from their skipped rows, and locates unnamed ones in `places`. */
export function collectRecords(sources: Source[], places: (MapFeature | null)[]): CollectedRecords {
  const placeIndex = createPlaceIndex(places);
  const records: SourceRecord[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const { sourceFile, rows } of sources) {
    for (const row of rows) {
      const isUnnamed = 'record' in row && row.record.name === null;
      const result = isUnnamed ? resolveUnnamedRecord(row.record, placeIndex) : row;
      if ('record' in result) {
        records.push(result.record);
        continue;
      }
      const reason = describeSkippedRow(row, result.skipReason);
      skippedRows.push({ sourceFile, rowNumber: row.rowNumber, reason });
    }
  }
  return { records, skippedRows };
}
