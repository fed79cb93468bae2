import { type Condition, getConditionLevel } from '../reports/condition';
import { getReportFreshness } from '../reports/freshness';
import { createOpenTest, type OpenTest } from '../rinks/openStatus';
import type { Access, Amenity, Setting, Surface } from '../rinks/rink';
import { getZonedTime } from '../time/zonedTime';
import type { DirectoryRink } from './directoryRink';

/** A rink must have one value of each list that is not empty, and all of `amenities`. */
export interface RinkFilters {
  surfaces: Surface[];
  settings: Setting[];
  accessTypes: Access[];
  amenities: Amenity[];
  hasGoodIce: boolean;
  isOpenNow: boolean;
}

export const EMPTY_RINK_FILTERS: RinkFilters = {
  surfaces: [],
  settings: [],
  accessTypes: [],
  amenities: [],
  hasGoodIce: false,
  isOpenNow: false,
};

export function countActiveFilters(filters: RinkFilters): number {
  return Object.values(filters).flat().filter(Boolean).length;
}

function filterByField(
  rinks: DirectoryRink[],
  field: 'surface' | 'setting' | 'access',
  allowedValues: (string | null)[],
): DirectoryRink[] {
  if (allowedValues.length === 0) return rinks;
  return rinks.filter((rink) => allowedValues.includes(rink[field]));
}

/**
 * Applies the filters that do not depend on the time. An unknown setting matches neither. A filter
 * that is off costs nothing, so the result may be `rinks` itself.
 */
export function filterByAttributes(rinks: DirectoryRink[], filters: RinkFilters): DirectoryRink[] {
  let matches = filterByField(rinks, 'surface', filters.surfaces);
  matches = filterByField(matches, 'setting', filters.settings);
  matches = filterByField(matches, 'access', filters.accessTypes);
  for (const amenity of filters.amenities) {
    matches = matches.filter((rink) => rink.amenities.includes(amenity));
  }
  return matches;
}

/** Keeps the rinks that are open at `now` in their own zone. Unknown hours do not count as open. */
export function filterOpenRinks(rinks: DirectoryRink[], now: number): DirectoryRink[] {
  const openTestsByZone: Record<string, OpenTest> = {};
  return rinks.filter(({ hours, timeZone }) => {
    if (!hours) return false;
    openTestsByZone[timeZone] ??= createOpenTest(getZonedTime(now, timeZone));
    return openTestsByZone[timeZone](hours);
  });
}

/** Returns the ids of the rinks whose latest report is good or perfect and under 24 h old. */
export function listGoodIceRinkIds(
  conditionsByRinkId: Map<string, Condition>,
  now: number,
): string[] {
  return [...conditionsByRinkId]
    .filter(([, condition]) => getConditionLevel(condition) === 'good')
    .filter(([, condition]) => getReportFreshness(condition.observedAt, now) !== 'stale')
    .map(([rinkId]) => rinkId);
}

/** Returns the ids of the rinks whose latest report says closed and is under 6 h old. */
export function listClosedRinkIds(
  conditionsByRinkId: Map<string, Condition>,
  now: number,
): string[] {
  return [...conditionsByRinkId]
    .filter(
      ([, { isClosed, observedAt }]) => isClosed && getReportFreshness(observedAt, now) === 'fresh',
    )
    .map(([rinkId]) => rinkId);
}
