import { type Condition, getConditionLevel } from '../reports/condition';
import { getReportFreshness } from '../reports/freshness';
import { isRinkOpen } from '../rinks/openStatus';
import type { Access, Amenity, Setting, Surface } from '../rinks/rink';
import { getZonedTime, type ZonedTime } from '../time/zonedTime';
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

function isAllowed(value: string | null, allowedValues: string[]): boolean {
  return allowedValues.length === 0 || (value !== null && allowedValues.includes(value));
}

/** Applies the filters that do not depend on the time. An unknown setting matches neither. */
export function filterByAttributes(rinks: DirectoryRink[], filters: RinkFilters): DirectoryRink[] {
  return rinks.filter(
    (rink) =>
      isAllowed(rink.surface, filters.surfaces) &&
      isAllowed(rink.setting, filters.settings) &&
      isAllowed(rink.access, filters.accessTypes) &&
      filters.amenities.every((amenity) => rink.amenities.includes(amenity)),
  );
}

/** Keeps the rinks that are open at `now` in their own zone. Unknown hours do not count as open. */
export function filterOpenRinks(rinks: DirectoryRink[], now: number): DirectoryRink[] {
  const timesByZone = new Map<string, ZonedTime>();
  return rinks.filter(({ hours, timeZone }) => {
    if (!hours) return false;
    const rinkTime = timesByZone.get(timeZone) ?? getZonedTime(now, timeZone);
    timesByZone.set(timeZone, rinkTime);
    return isRinkOpen(hours, rinkTime);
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
