import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import { areSimilarNames, SIMILAR_RINK_RADIUS_KM } from '@fresh-sheet/domain/rinks/similarRinks';
import { createSpatialIndex } from '@fresh-sheet/functions/places/spatialIndex';
import { InputFileError } from '@fresh-sheet/functions/tables/inputFileError';
import { removeSheetNumber } from '../fields/names';
import { isInsideOutline } from '../outline';
import { getRecordSetting, type SourceRecord } from '../sourceRecord';

export const SAME_POSITION_RADIUS_KM = 0.015;
/** Two full-size sheets laid end to end have their centers about 70 m apart. */
const ADJACENT_SHEET_RADIUS_KM = 0.12;
/** Bounds the pairs to compare when a source gives all its rows one placeholder coordinate. */
const MAX_NEIGHBOR_COUNT = 500;

/** The kinds of evidence that two records describe one site, strongest first. */
const MATCH_KINDS = ['similar_name', 'enclosed', 'same_position', 'adjacent_sheet'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

type RinkType = Pick<SourceRecord, 'surface' | 'setting'>;

interface Match {
  kind: MatchKind;
  record: SourceRecord;
  neighbor: SourceRecord;
  distanceKm: number;
}

function listComparableNames({ name, alternateNames, enclosingPlace }: SourceRecord): string[] {
  const ownName = name ?? enclosingPlace?.name;
  return ownName ? [removeSheetNumber(ownName), ...alternateNames] : alternateNames;
}

function haveSimilarNames(first: SourceRecord, second: SourceRecord): boolean {
  const secondNames = listComparableNames(second);
  return listComparableNames(first).some((firstName) =>
    secondNames.some((secondName) => areSimilarNames(firstName, secondName)),
  );
}

/** An arena and the outdoor rink beside it have different ice, and filters must find each. */
export function haveSameType(first: RinkType, second: RinkType): boolean {
  const hasSettingConflict = first.setting && second.setting && first.setting !== second.setting;
  return first.surface === second.surface && !hasSettingConflict;
}

export function getRecordType(record: SourceRecord): RinkType {
  return { surface: record.surface, setting: getRecordSetting(record) };
}

export function getMatchKind(first: SourceRecord, second: SourceRecord): MatchKind | null {
  const distanceKm = getDistanceKm(first, second);
  if (distanceKm > SIMILAR_RINK_RADIUS_KM) return null;

  const isSameType = haveSameType(getRecordType(first), getRecordType(second));
  if (isSameType && haveSimilarNames(first, second)) return 'similar_name';

  const isEnclosed =
    isInsideOutline(first, second.outline) || isInsideOutline(second, first.outline);
  if (isEnclosed && first.surface === second.surface) return 'enclosed';

  if (first.sourceName !== second.sourceName) {
    return distanceKm <= SAME_POSITION_RADIUS_KM ? 'same_position' : null;
  }
  return isSameType && distanceKm <= ADJACENT_SHEET_RADIUS_KM ? 'adjacent_sheet' : null;
}

function compareMatches(first: Match, second: Match): number {
  const rankDifference = MATCH_KINDS.indexOf(first.kind) - MATCH_KINDS.indexOf(second.kind);
  return (
    rankDifference ||
    first.distanceKm - second.distanceKm ||
    first.record.key.localeCompare(second.record.key) ||
    first.neighbor.key.localeCompare(second.neighbor.key)
  );
}

/** Returns the matching pairs, best first, in an order that does not depend on that of `records`. */
export function listMatches(records: SourceRecord[]): Match[] {
  const recordIndex = createSpatialIndex(records);
  const matches = records.flatMap((record) => {
    const neighbors = recordIndex.findWithin(record, SIMILAR_RINK_RADIUS_KM);
    if (neighbors.length > MAX_NEIGHBOR_COUNT) {
      throw new InputFileError(
        `${record.sourceName}: More than ${MAX_NEIGHBOR_COUNT} rows are at or near latitude ${record.lat}, longitude ${record.lng}. Check their coordinates.`,
      );
    }
    return neighbors.flatMap((neighbor) => {
      const kind = record.key < neighbor.key && getMatchKind(record, neighbor);
      return kind ? { kind, record, neighbor, distanceKm: getDistanceKm(record, neighbor) } : [];
    });
  });
  return matches.sort(compareMatches);
}
