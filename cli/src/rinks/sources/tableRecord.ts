import { createHash } from 'node:crypto';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import {
  type Access,
  type Amenity,
  amenitySchema,
  type Setting,
} from '@fresh-sheet/domain/rinks/rink';
import { matchColumns } from '@fresh-sheet/functions/tables/columns';
import type { Credit } from '../credits';
import {
  findOtherSportReason,
  inferSetting,
  inferSurface,
  isNonRinkName,
  NOT_A_RINK_REASON,
} from '../fields/classification';
import { parseDegrees } from '../fields/degrees';
import type { RowResult } from '../sourceRecord';
import { buildRecord } from './buildRecord';
import type { MapFeature } from './mapFeature';
import { type RinkCells, TABLE_COLUMNS } from './rinkColumns';

const KEY_HASH_LENGTH = 16;
const NULL_VALUE = /^(none|null|#?n\/a|na|unknown|-+|\.\.)$/i;
const YES_VALUE = /^(yes|y|true|1|x|oui)$/i;
const NO_VALUE = /^(no|n|false|0|non)$/i;

export interface SourceDetails {
  sourceName: string;
  credit: Credit | null;
}

function removeNullValues(cells: RinkCells): RinkCells {
  return Object.fromEntries(Object.entries(cells).filter(([, text]) => !NULL_VALUE.test(text)));
}

/** Row numbers and portal ids change between exports, so the content is the key. */
function createRecordKey(sourceName: string, cells: RinkCells, { lat, lng }: Coordinates): string {
  const hash = createHash('sha256').update(JSON.stringify([sourceName, { ...cells, lat, lng }]));
  return `row:${hash.digest('hex').slice(0, KEY_HASH_LENGTH)}`;
}

function getSetting({ setting, isIndoor = '', name, type }: RinkCells): Setting | null {
  if (YES_VALUE.test(isIndoor)) return 'indoor';
  if (NO_VALUE.test(isIndoor)) return 'outdoor';
  return inferSetting(setting) ?? inferSetting([name, type].join(' '));
}

function getAccess({ access }: RinkCells): Access | null {
  if (!access) return null;
  return /^(priv|member)/i.test(access) ? 'private' : 'public';
}

function listAmenities(cells: RinkCells): Amenity[] {
  const listedItems = cells.amenities?.split(/[;,|]/);
  const listedFields = listedItems && matchColumns(listedItems, TABLE_COLUMNS);
  return amenitySchema.options.filter(
    (amenity) => listedFields?.has(amenity) || YES_VALUE.test(cells[amenity] ?? ''),
  );
}

function describeInvalidDegrees(columnName: string, text?: string): string {
  return text ? `${columnName} "${text}" is not in decimal degrees` : `${columnName} is missing`;
}

/** Builds the record of a table row, or of a GeoJSON `feature` whose properties are `rawCells`. */
export function buildTableRecord(
  rawCells: RinkCells,
  source: SourceDetails,
  feature?: MapFeature,
): RowResult {
  const cells = removeNullValues(rawCells);
  const { name = '', type } = cells;
  const skipReason = findOtherSportReason(name) ?? findOtherSportReason(type);
  if (skipReason) return { skipReason };
  if (isNonRinkName(name)) return { skipReason: NOT_A_RINK_REASON };

  const lat = feature?.center?.lat ?? parseDegrees(cells.lat);
  const lng = feature?.center?.lng ?? parseDegrees(cells.lng);
  if (lat === null) return { skipReason: describeInvalidDegrees('latitude', cells.lat) };
  if (lng === null) return { skipReason: describeInvalidDegrees('longitude', cells.lng) };

  return buildRecord({
    ...source,
    key: createRecordKey(source.sourceName, cells, { lat, lng }),
    coordinates: { lat, lng },
    outline: feature?.outline ?? null,
    surface: inferSurface(cells.surface) ?? inferSurface(type) ?? inferSurface(name) ?? 'ice',
    setting: getSetting(cells),
    access: getAccess(cells),
    amenities: listAmenities(cells),
    text: cells,
  });
}
