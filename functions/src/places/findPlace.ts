import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import type { Country, TownName } from '@fresh-sheet/domain/geo/town';
import { type County, findConsolidatedCity } from './county';
import { findEnclosingUsCounty } from './countyBoundaries';
import { findLocalityInRegion, findNearestCounty } from './localities';
import { getRegionCountry } from './regions';
import { type CountryTimeZone, findTimeZone } from './timeZones';
import { findTown } from './towns';

const NEARBY_REGION_RADIUS_KM = 30;

export interface Place extends TownName, CountryTimeZone {}

/** The bundled boundaries cover only the US, so Canada goes by the nearest locality. */
function findCounty(coordinates: Coordinates, zone: CountryTimeZone): County | null {
  const enclosingCounty = zone.country === 'US' ? findEnclosingUsCounty(coordinates) : null;
  return enclosingCounty ?? findNearestCounty(coordinates, zone);
}

function isRegionNearby(coordinates: Coordinates, region: string, country: Country): boolean {
  if (getRegionCountry(region) !== country) return false;
  const locality = findLocalityInRegion(coordinates, region);
  return locality !== null && getDistanceKm(coordinates, locality) <= NEARBY_REGION_RADIUS_KM;
}

/**
 * Returns the place at `coordinates`, or null outside the US and Canada. `statedRegion` wins near
 * a border, where the bundled boundaries are less exact than a source's own address.
 */
export function findPlace(coordinates: Coordinates, statedRegion?: string | null): Place | null {
  const zone = findTimeZone(coordinates);
  const county = zone && findCounty(coordinates, zone);
  if (!zone || !county) return null;

  const isAcrossBorder =
    statedRegion &&
    statedRegion !== county.region &&
    isRegionNearby(coordinates, statedRegion, zone.country);
  const region = isAcrossBorder ? statedRegion : county.region;
  const city =
    (isAcrossBorder ? null : findConsolidatedCity(county)) ??
    findTown(coordinates, region)?.city ??
    findLocalityInRegion(coordinates, region)?.name;
  return city ? { city, region, ...zone } : null;
}
