import { formatNumber } from '@fresh-sheet/domain/text/countFormat';
import {
  describeMissingColumns,
  matchColumns,
  pickCells,
} from '@fresh-sheet/functions/tables/columns';
import { InputFileError } from '@fresh-sheet/functions/tables/inputFileError';
import { readTable } from '@fresh-sheet/functions/tables/readTable';
import type { RowResult, SourceRow } from '../sourceRecord';
import type { MapFeature } from './mapFeature';
import { buildOsmRecord } from './osmRecord';
import { readMapFeatures } from './readMapFeatures';
import { FEATURE_COLUMNS, TABLE_COLUMNS } from './rinkColumns';
import { buildTableRecord, type SourceDetails } from './tableRecord';

const MAX_ROW_COUNT = 100_000;

/** Without this check, an unrecognized name property would import every rink as unnamed. */
function checkNameProperty(features: (MapFeature | null)[]): void {
  const propertyNames = new Set(
    features.flatMap((feature) =>
      feature && !feature.osmId ? Object.keys(feature.properties) : [],
    ),
  );
  if (propertyNames.size === 0) return;
  const columnIndexes = matchColumns([...propertyNames], FEATURE_COLUMNS);
  const message = describeMissingColumns(columnIndexes, FEATURE_COLUMNS);
  if (message) throw new InputFileError(message);
}

function buildFeatureRecord(feature: MapFeature | null, source: SourceDetails): RowResult {
  if (!feature) return { skipReason: 'malformed element or feature' };
  if (feature.osmId) return buildOsmRecord(feature, source.sourceName);
  const columnIndexes = matchColumns(Object.keys(feature.properties), FEATURE_COLUMNS);
  const cells = pickCells(Object.values(feature.properties), columnIndexes);
  return buildTableRecord(cells, source, feature);
}

export function buildFeatureRows(
  features: (MapFeature | null)[],
  source: SourceDetails,
): SourceRow[] {
  if (features.length > MAX_ROW_COUNT) {
    throw new InputFileError(`This file has more than ${formatNumber(MAX_ROW_COUNT)} features.`);
  }
  checkNameProperty(features);
  return features.map((feature, index) => ({
    rowNumber: index + 1,
    ...buildFeatureRecord(feature, source),
  }));
}

/** Reads a .json or .geojson file as Overpass JSON or GeoJSON, and any other as a table. */
export async function readRinkFile(bytes: Uint8Array, source: SourceDetails): Promise<SourceRow[]> {
  if (/json$/i.test(source.sourceName)) return buildFeatureRows(readMapFeatures(bytes), source);

  const { rows } = await readTable(bytes, {
    fileName: source.sourceName,
    columns: TABLE_COLUMNS,
    maxRowCount: MAX_ROW_COUNT,
  });
  return rows.map(({ cells, ...position }) => ({
    ...position,
    ...buildTableRecord(cells, source),
  }));
}
